import { ChartScreen } from '@/components/chart-view/ChartScreen';
import { withChart } from '@/components/shell/ChartGate';

export default withChart(ChartScreen);
