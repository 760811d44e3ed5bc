/** Marks a student's figure, and finds a slip by redoing the sheet with that mistake. */
import type { CastOptions } from '@/core/chart/cast';
import { isAngle } from '@/core/chart/points';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import { separationDeg } from '@/core/math/angles';
import type { Problem } from '@/core/parse/parsed';
import type { Moment } from '@/core/records/chart';
import { SECONDS_PER_DEG } from '@/core/time/clock';

import { readAnswer } from './answers';
import { type FigureKind, type Slip, SLIPS, type Step } from './steps';
import { workChart } from './worksheet';

const TOLERANCES: Record<FigureKind, number> = {
  time: 2,
  duration: 2,
  date: 0,
  position: 1 / 60,
  arc: 1 / 60,
  fraction: 0.001,
};
const ANGLE_TOLERANCE_DEG = 5 / 60;
const ROUNDING = 1e-9;

/** Right but for the plus or minus; rounded too far; or the exact place for the interpolated one. */
type NearMiss = 'sign' | 'decimals' | 'exact';

export type Verdict =
  | { outcome: 'right' }
  /** With every known slip that gives this figure. */
  | { outcome: 'wrong'; slips: Slip[]; nearly: NearMiss | null }
  | { outcome: 'unreadable'; problem: Problem };

export interface AnswerKey {
  steps: Step[];
  mark(step: Step, text: string): Verdict;
}

function matches({ kind, point, value }: Step, figure: number): boolean {
  const tolerance = point && isAngle(point) ? ANGLE_TOLERANCE_DEG : TOLERANCES[kind];
  const perDeg = kind === 'time' ? SECONDS_PER_DEG : 1;
  const isCircular = kind === 'time' || kind === 'position';
  const error = isCircular
    ? separationDeg(figure / perDeg, value / perDeg) * perDeg
    : Math.abs(figure - value);
  return error <= tolerance + ROUNDING;
}

function nearMiss(step: Step, meanings: number[], sheet: Step[]): NearMiss | null {
  const { name, kind, point, value } = step;
  if (kind === 'fraction') return Math.abs(meanings[0] - value) <= 0.005 ? 'decimals' : null;
  if (kind === 'arc' || kind === 'duration')
    return meanings.some((figure) => matches(step, -figure)) ? 'sign' : null;
  const exact = sheet.find((other) => other.name === 'exact' && other.point === point);
  return name === 'interpolated' && exact && matches(exact, meanings[0]) ? 'exact' : null;
}

export function answerKeyFor(ephemeris: Ephemeris, birth: Moment, options: CastOptions): AnswerKey {
  const slipped = SLIPS.map((slip) => ({ slip, steps: workChart(ephemeris, birth, options, slip) }));
  const sheet = workChart(ephemeris, birth, options);
  return {
    steps: sheet,
    mark(step, text) {
      const { value: meanings, problem } = readAnswer(step.kind, text);
      if (problem) return { outcome: 'unreadable', problem };
      const gives = (other: Step): boolean =>
        other.id === step.id && meanings.some((figure) => matches(other, figure));
      const nearly = nearMiss(step, meanings, sheet);
      // Textbooks give the longitude's time as a plain size, and apply its direction in the next step.
      const isPlainSize =
        step.name === 'longitudeTime' && nearly === 'sign' && /^\s*\d[\d\s.,:hms]*$/.test(text);
      if (gives(step) || isPlainSize) return { outcome: 'right' };
      return {
        outcome: 'wrong',
        slips: slipped.filter(({ steps }) => steps.some(gives)).map(({ slip }) => slip),
        nearly,
      };
    },
  };
}
