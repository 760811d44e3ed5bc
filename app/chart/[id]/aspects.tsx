import { AspectTableScreen } from '@/components/aspects/AspectTableScreen';
import { withChart } from '@/components/shell/ChartGate';

export default withChart(AspectTableScreen);
