export { ImportScreen as default } from '@/components/exchange/ImportScreen';
