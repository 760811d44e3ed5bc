import { withChart } from '@/components/shell/ChartGate';
import { WorkingScreen } from '@/components/study/WorkingScreen';

export default withChart(WorkingScreen);
