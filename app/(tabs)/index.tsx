export { ChartListScreen as default } from '@/components/chart-list/ChartListScreen';
