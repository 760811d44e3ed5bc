/** An import, from its text to the stored charts. Nothing is stored before `confirm`. */
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibrary } from '@/contexts/resources';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import type { AtlasPlace } from '@/core/atlas/place';
import {
  type ChartFile,
  dateOrderOf,
  readChartBytes,
  readChartFile,
  refuseSize,
} from '@/core/exchange/chartFile';
import type { ImportContext } from '@/core/exchange/resolve';
import type { DateOrder } from '@/core/parse/date';
import type { Parsed } from '@/core/parse/parsed';
import { defaultView } from '@/core/records/settings';
import { describeError, describeProblem } from '@/i18n/format';
import { type Job, mapInSlices } from '@/services/async';
import { type ImportPlan, planImport } from '@/services/importPlan';

import { useLibraryWrites } from './useLibraryWrites';
import { useZones } from './useZones';

type Source = Pick<ImportContext, 'dateOrder' | 'choices'> & { file: ChartFile };
export type Preview = Source & { name: 'preview'; plan: ImportPlan };
type Stage =
  | { name: 'start' }
  | { name: 'dateOrder'; file: ChartFile; openDate: string }
  | Preview
  | { name: 'done'; count: number };

export interface ChartImport {
  stage: Stage;
  /** From 0 to 1 while work is under way. */
  progress: number | null;
  error: string | null;
  pickFile(): void;
  readText(text: string): void;
  chooseDateOrder(file: ChartFile, order: DateOrder): void;
  choosePlace(preview: Preview, line: number, place: AtlasPlace): void;
  confirm(plan: ImportPlan): void;
  cancel(): void;
  restart(): void;
}

export function useChartImport(): ChartImport {
  const { t } = useTranslation();
  const { atlas, files } = useServices();
  const { charts } = useLibrary();
  const { stamp, addCharts } = useLibraryWrites();
  const settings = useSettings();
  const zones = useZones();
  const [stage, setStage] = useState<Stage>({ name: 'start' });
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** Work that fails or is cancelled leaves the stage as it was. */
  const advance = (work: (job: Job) => Promise<Stage>): void => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setError(null);
    void work({ signal, onProgress: (share) => setProgress(Math.floor(share * 20) / 20) })
      .then(setStage, (failure: unknown) =>
        setError(signal.aborted ? null : t('import.failed', { reason: describeError(failure) })),
      )
      .finally(() => {
        running.current = null;
        setProgress(null);
      });
  };

  const preview = async (source: Source, job: Job): Promise<Stage> => {
    setProgress(0);
    const existing = (await charts.list()).records;
    return {
      ...source,
      name: 'preview',
      plan: await planImport(source.file, { ...source, atlas, zones, existing }, job),
    };
  };
  const open = async ({ value: file, problem }: Parsed<ChartFile>, job: Job): Promise<Stage> => {
    if (problem) {
      setError(describeProblem(problem));
      return { name: 'start' };
    }
    const { order, openDate } = dateOrderOf(file);
    return openDate
      ? { name: 'dateOrder', file, openDate }
      : preview({ file, dateOrder: order, choices: new Map() }, job);
  };

  return {
    stage,
    progress,
    error,
    pickFile: () =>
      advance(async (job) => {
        const picked = await files.pick();
        return picked ? open(refuseSize(picked.size) ?? readChartBytes(await picked.bytes()), job) : stage;
      }),
    readText: (text) => advance((job) => open(readChartFile(text), job)),
    chooseDateOrder: (file, dateOrder) =>
      advance((job) => preview({ file, dateOrder, choices: new Map() }, job)),
    choosePlace: (source, line, place) =>
      advance((job) => preview({ ...source, choices: new Map(source.choices).set(line, place) }, job)),
    confirm: ({ additions }) =>
      advance(async (job) => {
        setProgress(0);
        await addCharts(
          await mapInSlices(additions, ({ content }) => ({
            ...content,
            ...defaultView(settings),
            ...stamp(),
          })),
          job,
        );
        return { name: 'done', count: additions.length };
      }),
    cancel: () => running.current?.abort(),
    restart() {
      setError(null);
      setStage({ name: 'start' });
    },
  };
}
