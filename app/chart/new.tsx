export { ChartEntryScreen as default } from '@/components/chart-entry/ChartEntryScreen';
