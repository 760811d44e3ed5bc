export { MonthScreen as default } from '@/components/sky/MonthScreen';
