import { withChart } from '@/components/shell/ChartGate';
import { ProgressionsScreen } from '@/components/techniques/ProgressionsScreen';

export default withChart(ProgressionsScreen);
