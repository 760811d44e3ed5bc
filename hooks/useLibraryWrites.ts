/** Every change to the library. Each refreshes what the screens show, and rejects if the write fails. */
import { useQueryClient } from '@tanstack/react-query';

import { useLibrary } from '@/contexts/resources';
import { useServices } from '@/contexts/services';
import type { Backup } from '@/core/exchange/backup';
import type { Chart, ChartView } from '@/core/records/chart';
import type { Stamp } from '@/core/records/fields';
import type { PersonalPlace } from '@/core/records/place';
import type { Job } from '@/services/async';
import type { MergeResult } from '@/services/library/library';

import { chartKey, LIBRARY_KEY } from './useLibraryQueries';

interface LibraryWrites {
  /** The id and times of a new record, or of an edit to the one given. */
  stamp(edited?: Stamp): Stamp;
  saveChart(chart: Chart): Promise<void>;
  changeView(chart: Chart, view: Partial<ChartView>): Promise<void>;
  removeChart(id: string): Promise<void>;
  addCharts(charts: Chart[], job: Job): Promise<void>;
  savePlace(place: PersonalPlace): Promise<void>;
  removePlace(id: string): Promise<void>;
  restore(backup: Backup): Promise<MergeResult>;
}

export function useLibraryWrites(): LibraryWrites {
  const { newId, now } = useServices();
  const library = useLibrary();
  const client = useQueryClient();

  async function refreshing<Result>(write: Promise<Result>): Promise<Result> {
    try {
      return await write;
    } finally {
      void client.invalidateQueries({ queryKey: [LIBRARY_KEY] });
    }
  }

  return {
    // An edit is always later than the one before, even if the device's clock has been set back.
    stamp: (edited) => ({
      id: edited?.id ?? newId(),
      createdAt: edited?.createdAt ?? now(),
      updatedAt: Math.max(now(), (edited?.updatedAt ?? 0) + 1),
    }),
    async saveChart(chart) {
      await refreshing(library.charts.save(chart));
      client.setQueryData(chartKey(chart.id), chart);
    },
    changeView(chart, view) {
      const changed = { ...chart, ...view };
      client.setQueryData(chartKey(chart.id), changed);
      return refreshing(library.charts.saveView(chart.id, changed));
    },
    removeChart: (id) => refreshing(library.charts.remove(id)),
    addCharts: (charts, job) => refreshing(library.addCharts(charts, job)),
    savePlace: (place) => refreshing(library.places.save(place)),
    removePlace: (id) => refreshing(library.places.remove(id)),
    restore: (backup) => refreshing(library.merge(backup)),
  };
}
