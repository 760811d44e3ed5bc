import { withChart } from '@/components/shell/ChartGate';
import { TransitWheelScreen } from '@/components/techniques/TransitWheelScreen';

export default withChart(TransitWheelScreen);
