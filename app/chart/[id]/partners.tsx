import { withChart } from '@/components/shell/ChartGate';
import { PartnersScreen } from '@/components/techniques/PartnersScreen';

export default withChart(PartnersScreen);
