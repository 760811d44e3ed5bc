export { ExportScreen as default } from '@/components/exchange/ExportScreen';
