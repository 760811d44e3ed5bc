/** Reads offsets from Greenwich. A bare number is west in the zone field, and east in an internet offset. */
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@/core/time/calendar';
import { clockFromOffsets, MAX_ZONE_HOURS } from '@/core/time/clock';

import { numbersIn, type Parsed, refuse, sexagesimal, tidy } from './parsed';

const OFFSET = /^(utc|gmt|ut|z$)? ?([+-]?) ?([\d.,:hms ]*)(?:(e)(?:ast)?|(w)(?:est)?)?([\d:]*)$/;

/** Seconds ahead of Greenwich, or null for text that is no offset. */
function readOffset(plain: string, bareSide: 'east' | 'west'): Parsed<number> | null {
  const match = OFFSET.exec(plain);
  if (!match) return null;
  const [, prefix, sign, before, east, west, after] = match;
  if (prefix === plain) return { value: 0 };
  if (sign && (east || west)) return refuse('signAndLetter');
  const hours = sexagesimal(numbersIn(`${before.replace(/^(\d\d)(\d\d)$/, '$1:$2')} ${after}`));
  if (!hours || hours.problem) return hours;

  const countsWest = Boolean(west) || (!east && !prefix && bareSide === 'west');
  const seconds = Math.round(hours.value * SECONDS_PER_HOUR);
  return { value: countsWest === (sign === '-') ? seconds : 0 - seconds };
}

/** Whether the text is in the internet's convention, so that reading it reverses its sign. */
export function isInternetOffset(text: string): boolean {
  return /^(utc|gmt|ut) ?[+-]/.test(tidy(text));
}

/** The zone field: hours in quarter steps, west positive. */
export function parseZone(text: string): Parsed<number> {
  if (!text.trim()) return refuse('zoneEmpty');
  const seconds = readOffset(tidy(text), 'west') ?? refuse('zoneUnreadable');
  if (seconds.problem) return seconds;
  if (Math.abs(seconds.value) > MAX_ZONE_HOURS * SECONDS_PER_HOUR) return refuse('zoneOutOfRange');
  const clock = clockFromOffsets(seconds.value);
  return clock.tzCorrectionSeconds === 0 ? { value: clock.tzOffsetAstro } : refuse('zoneNotQuarterHour');
}

/** An exact offset, in seconds ahead of Greenwich. */
export function parseUtcOffset(text: string, bareSide: 'east' | 'west' = 'east'): Parsed<number> {
  const plain = tidy(text);
  // As a decimal, 5.30 is 5h18m; whoever writes it nearly always means 5h30m.
  if (/^[a-z +-]*\d+[.,](15|30?|45)$/.test(plain)) return refuse('offsetAmbiguous');
  const seconds = readOffset(plain, bareSide) ?? refuse('offsetUnreadable');
  return seconds.problem || Math.abs(seconds.value) < SECONDS_PER_DAY ? seconds : refuse('offsetOutOfRange');
}
