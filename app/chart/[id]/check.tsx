import { withChart } from '@/components/shell/ChartGate';
import { CheckScreen } from '@/components/study/CheckScreen';

export default withChart(CheckScreen);
