import { withChart } from '@/components/shell/ChartGate';
import { SensitivityScreen } from '@/components/study/SensitivityScreen';

export default withChart(SensitivityScreen);
