import { toIsoTime } from '@/core/time/calendar';

import { decimal, type Parsed, refuse, tidy } from './parsed';

const SEPARATED = /^(\d{1,2})(?: ?h| ?[:.h ] ?(\d\d)(?:m| ?[:.m ] ?(\d\d)(?:[.,]0+)?s?)?)?$/;
const RUN_TOGETHER = /^(\d{1,2})(\d\d)(\d\d)?$/;
const MERIDIEM = / ?([ap])\.? ?(?:m\.?)?$/;

/** A clock time as HH:MM:SS, from 14:30, 2:30 pm, 14.30, 14h30, 1430 and the like. */
export function parseTime(text: string): Parsed<string> {
  const plain = tidy(text)
    .replace(/(\d) ?(h|hrs?\.?|hours|uhr)$/, '$1')
    .replace(/^(12(:00)? )?noon$/, '12:00')
    .replace(/^(12(:00)? )?midnight$/, '00:00');
  if (!plain) return refuse('timeEmpty');
  const meridiem = MERIDIEM.exec(plain)?.[1];
  const digits = plain.replace(MERIDIEM, '');
  const match = SEPARATED.exec(digits) ?? RUN_TOGETHER.exec(digits);
  if (!match) return refuse('timeUnreadable');

  const [hour, minute, second] = match.slice(1).map(decimal);
  if (hour > 23) return refuse('timeHourTooLarge', { hour });
  if (meridiem && (hour > 12 || (hour === 0 && meridiem === 'p')))
    return refuse('timeHourWithMeridiem', { hour });
  if (minute > 59 || second > 59) return refuse('sixtyOrMore');
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return { value: toIsoTime(hourOfDay * 3600 + minute * 60 + second) };
}
