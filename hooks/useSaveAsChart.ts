import type { ChartView, Moment } from '@/core/records/chart';
import { LIMITS, shortened } from '@/core/records/fields';

import { useFailureReport } from './useFailureReport';
import { useLibraryWrites } from './useLibraryWrites';
import { useOpenChart } from './useNavigate';
import { useTask } from './useTask';

/** Gives a function that saves the moment in the library, and opens it. */
export function useSaveAsChart(
  name: string,
  moment: Moment,
  { houseSystem, zodiacMode }: ChartView,
): () => void {
  const { stamp, saveChart } = useLibraryWrites();
  const openChart = useOpenChart();
  return useTask(async () => {
    const chart = {
      ...moment,
      ...stamp(),
      houseSystem,
      zodiacMode,
      name: shortened(name, LIMITS.name),
      notes: '',
      tags: [],
    };
    await saveChart(chart);
    openChart(chart);
  }, useFailureReport()).run;
}
