import { withChart } from '@/components/shell/ChartGate';
import { RelocationScreen } from '@/components/techniques/RelocationScreen';

export default withChart(RelocationScreen);
