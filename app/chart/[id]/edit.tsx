import { ChartEntryScreen } from '@/components/chart-entry/ChartEntryScreen';
import { withChart } from '@/components/shell/ChartGate';

export default withChart(ChartEntryScreen);
