/** Works out what an import would do. It stores nothing. */
import type { PlaceMatches } from '@/core/atlas/place';
import { chunks, unique } from '@/core/collections';
import type { ChartFile } from '@/core/exchange/chartFile';
import { KnownCharts } from '@/core/exchange/duplicates';
import { isProblem, type LineProblem } from '@/core/exchange/records';
import { type ImportContext, type ImportedChart, needsAtlas, resolveRecord } from '@/core/exchange/resolve';
import type { ChartContent } from '@/core/records/chart';

import { checkIn, type Job, mapInSlices } from './async';
import type { Atlas } from './atlas/atlas';

export interface ImportPlan {
  additions: ImportedChart[];
  duplicates: ImportedChart[];
  problems: LineProblem[];
}

export interface ImportSources extends Omit<ImportContext, 'matches'> {
  atlas: Atlas;
  existing: readonly ChartContent[];
}

const ENTRIES_PER_BATCH = 500;

export async function planImport(
  { entries }: ChartFile,
  { atlas, existing, ...sources }: ImportSources,
  job: Job = {},
): Promise<ImportPlan> {
  const plan: ImportPlan = { additions: [], duplicates: [], problems: [] };
  const matches = new Map<string, PlaceMatches>();
  const context = { ...sources, matches };
  const known = new KnownCharts();
  await mapInSlices(existing, (chart) => known.add(chart), { signal: job.signal });

  await mapInSlices(
    chunks(entries, ENTRIES_PER_BATCH),
    async (batch) => {
      const names = unique(
        batch.flatMap((entry) =>
          isProblem(entry) || !needsAtlas(entry) || matches.has(entry.place) ? [] : entry.place,
        ),
      );
      if (names.length > 0)
        (await atlas.resolve(names)).forEach((found, index) => matches.set(names[index], found));
      for (const entry of batch) {
        const outcome = isProblem(entry) ? entry : resolveRecord(entry, context);
        if (isProblem(outcome)) plan.problems.push(outcome);
        else (known.add(outcome.content) ? plan.additions : plan.duplicates).push(outcome);
      }
    },
    job,
  );
  checkIn(job, 1);
  return plan;
}
