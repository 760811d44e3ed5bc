import { withChart } from '@/components/shell/ChartGate';
import { ReturnsScreen } from '@/components/techniques/ReturnsScreen';

export default withChart(ReturnsScreen);
