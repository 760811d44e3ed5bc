/** Expands a zone's lines into periods, keeping standard offset and DST apart. */
import { SECONDS_PER_DAY } from '@/core/time/calendar';
import type { Period } from '@/core/zones/history';

import type { StatedTime, ZoneLine } from './source';

/** A longer stretch between two periods of negative DST is standard time, as in Morocco. */
const LONGEST_SUMMER_SECONDS = 270 * SECONDS_PER_DAY;

function totalOffset({ kind: [standard, saving] }: Period): number {
  return standard + saving;
}

/** A zone's first LMT line, its shifts across the date line, and times when it had no legal clock. */
function keepsOwnTime(line: ZoneLine, [first]: ZoneLine[]): boolean {
  const crossedDateLine = Math.abs(line.standardSeconds - first.standardSeconds) === SECONDS_PER_DAY;
  return line.abbreviation === '-00' || (line.abbreviation === 'LMT' && (line === first || crossedDateLine));
}

function expand(lines: ZoneLine[]): Period[] {
  const periods: Period[] = [];
  let start = -Infinity;
  for (const line of lines) {
    const { standardSeconds: standard } = line;
    let saving = line.savingSeconds;
    const toUnix = ({ seconds, clock }: StatedTime): number =>
      seconds - { universal: 0, standard, wall: standard + saving }[clock];
    const period = (fromUnixSeconds: number): Period => ({
      fromUnixSeconds,
      kind: [standard, saving, keepsOwnTime(line, lines) ? 1 : 0],
    });

    periods.push(period(start));
    for (const change of line.changes) {
      const at = toUnix(change.at);
      if (at >= toUnix(line.until)) break;
      saving = change.savingSeconds;
      if (at <= start) periods.pop();
      periods.push(period(Math.max(at, start)));
    }
    start = toUnix(line.until);
  }
  return periods;
}

/** A zone change and a DST change at the same clock time are one change, as zic(8) specifies. */
function merge(periods: Period[]): Period[] {
  const merged: Period[] = [];
  for (const period of periods) {
    const [before, last] = merged.slice(-2);
    const isSameClockTime =
      last && period.fromUnixSeconds + totalOffset(last) <= last.fromUnixSeconds + totalOffset(before);
    if (isSameClockTime) last.kind = period.kind;
    else merged.push({ ...period });
  }
  return merged.filter((period, index) => String(period.kind) !== String(merged[index - 1]?.kind));
}

/** People call a period of negative DST standard time, and the summer between two of them DST. */
function asPeopleSayIt(period: Period, index: number, periods: Period[]): Period {
  const isWinter = (other: Period | undefined): boolean => other !== undefined && other.kind[1] < 0;
  if (isWinter(period)) return { ...period, kind: [totalOffset(period), 0, 0] };

  const next = periods[index + 1];
  const isSummer =
    isWinter(periods[index - 1]) &&
    isWinter(next) &&
    next.fromUnixSeconds - period.fromUnixSeconds < LONGEST_SUMMER_SECONDS;
  return isSummer
    ? { ...period, kind: [totalOffset(next), totalOffset(period) - totalOffset(next), 0] }
    : period;
}

export function compileZone(lines: ZoneLine[]): Period[] {
  return merge(expand(lines)).map(asPeopleSayIt);
}
