import { withChart } from '@/components/shell/ChartGate';
import { TimelineScreen } from '@/components/timeline/TimelineScreen';

export default withChart(TimelineScreen);
