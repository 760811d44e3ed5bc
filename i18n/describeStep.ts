/** A worksheet's steps in words and figures. */
import { FRACTION_DECIMALS } from '@/core/study/bodySteps';
import type { Verdict } from '@/core/study/checking';
import type { FigureKind, Step } from '@/core/study/steps';
import { formatSignedArc, signSymbol } from '@/core/text/figures';
import { isoDateOfDay, toIsoTime } from '@/core/time/calendar';

import { describeProblem, formatDate, formatPosition, pointName } from './format';
import { t } from './index';

/** HH:MM:SS, with the tenth of a second if there is one. */
function formatSeconds(seconds: number): string {
  const tenths = Math.round(Math.abs(seconds) * 10);
  return toIsoTime(Math.floor(tenths / 10)) + (tenths % 10 === 0 ? '' : `.${tenths % 10}`);
}

const FORMATS: Record<FigureKind, (value: number) => string> = {
  time: formatSeconds,
  duration: (seconds) => signSymbol(seconds) + formatSeconds(seconds),
  date: (day) => formatDate(isoDateOfDay(day)),
  position: (longitude) => formatPosition(longitude, true),
  arc: (degrees) => formatSignedArc(degrees, true),
  fraction: (share) => share.toFixed(FRACTION_DECIMALS),
};

export function stepFigure({ kind, value }: Pick<Step, 'kind' | 'value'>): string {
  return FORMATS[kind](value);
}

export function stepLabel({ name, point }: Step): string {
  return t(`steps.${name}.label`, { point: point && pointName(point) });
}

export function describeFault(verdict: Verdict | undefined): string | undefined {
  if (!verdict || verdict.outcome === 'right') return undefined;
  if (verdict.outcome === 'unreadable') return describeProblem(verdict.problem);
  const slips = verdict.slips.map((slip) => t(`slips.${slip}`));
  return (
    slips.join(` ${t('check.or')} `) || t(verdict.nearly ? `check.nearly.${verdict.nearly}` : 'check.wrong')
  );
}
