import { AnalysisScreen } from '@/components/analysis/AnalysisScreen';
import { withChart } from '@/components/shell/ChartGate';

export default withChart(AnalysisScreen);
