import { withChart } from '@/components/shell/ChartGate';
import { CompareScreen } from '@/components/study/CompareScreen';

export default withChart(CompareScreen);
