import { withChart } from '@/components/shell/ChartGate';
import { TransitsScreen } from '@/components/techniques/TransitsScreen';

export default withChart(TransitsScreen);
