export { SkyNowScreen as default } from '@/components/sky/SkyNowScreen';
