/** Reads a date as people write it, and never guesses between day-first and month-first. */
import { foldLetters } from '@/core/text/fold';
import {
  type CalendarDate,
  type CalendarKind,
  dateExists,
  dateOfDayNumber,
  dayNumber,
  daysInMonth,
  isAcceptedYear,
  toIsoDate,
} from '@/core/time/calendar';

import { type Parsed, refuse, tidy } from './parsed';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateOptions {
  /** Settles a date such as 04/07/1985. */
  order?: DateOrder;
  calendar?: CalendarKind;
}

/** Folded names in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTH_NAMES = [
  'january januar janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => ` ${names}`);

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function monthNamed(word: string): number | null {
  const matches = word.length < 3 ? [] : MONTH_NAMES.filter((names) => names.includes(` ${word}`));
  return matches.length === 1 ? MONTH_NAMES.indexOf(matches[0]) + 1 : null;
}

interface Reading {
  /** The order that this reading takes the text to have, where the text leaves that open. */
  order?: DateOrder;
  date: CalendarDate;
}

function tokensOf(text: string): string[] {
  const plain = foldLetters(tidy(text))
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th|er)\b|\b(?:of|de)\b/g, '$1')
    .replace(/^(\d{4})(0\d|1[0-7])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1-$2-$3');
  return /^[a-z\d ,./-]*$/.test(plain) ? (plain.match(/[a-z]+|\d+/g) ?? []) : [];
}

function readingsOf(text: string): Parsed<Reading[]> {
  if (!text.trim()) return refuse('dateEmpty');
  if (/^\d{5}$/.test(text.trim())) return refuse('dateSerial');
  const tokens = tokensOf(text);
  const numbers = tokens.filter((token) => /\d/.test(token));
  const word = tokens.find((token) => !numbers.includes(token));
  const named = word === undefined ? undefined : monthNamed(word);
  if (tokens.length !== 3 || numbers.length < 2 || named === null) return refuse('dateUnreadable');
  if (numbers.every((token) => token.length <= 2)) return refuse('dateTwoDigitYear');

  const yearAt = numbers.findIndex((token) => token.length > 2);
  const year = Number(numbers[yearAt]);
  const [first, second] = numbers.filter((_, index) => index !== yearAt).map(Number);
  if (named) return { value: [{ date: { year, month: named, day: first } }] };
  if (yearAt === 1) return refuse('dateUnreadable');
  if (yearAt === 0 || first === second) return { value: [{ date: { year, month: first, day: second } }] };

  const dayFirst: Reading = { order: 'dayFirst', date: { year, month: second, day: first } };
  const monthFirst: Reading = { order: 'monthFirst', date: { year, month: first, day: second } };
  return {
    value:
      first > 12 || first * second === 0 ? [dayFirst] : second > 12 ? [monthFirst] : [dayFirst, monthFirst],
  };
}

/** The order that a date proves, as 15/6/1990 proves day-first. */
export function provenOrder(text: string): DateOrder | undefined {
  const readings = readingsOf(text).value;
  return readings?.length === 1 && dateExists(readings[0].date) ? readings[0].order : undefined;
}

/** The date's day number, in any year. */
export function parseDayNumber(text: string, { order, calendar }: DateOptions = {}): Parsed<number> {
  const readings = readingsOf(text);
  if (readings.problem) return readings;
  const chosen =
    readings.value.length === 1 ? readings.value[0] : readings.value.find((one) => one.order === order);
  if (!chosen) return refuse('dateAmbiguous');

  const { year, month, day } = chosen.date;
  if (month < 1 || month > 12) return refuse('dateNoSuchMonth', { month });
  if (!dateExists(chosen.date, calendar)) {
    return refuse('dateNoSuchDay', { year, month, day, days: daysInMonth(year, month, calendar) });
  }
  return { value: dayNumber(chosen.date, calendar) };
}

/** An accepted date as Gregorian YYYY-MM-DD. */
export function parseDate(text: string, options?: DateOptions): Parsed<string> {
  const days = parseDayNumber(text, options);
  if (days.problem) return days;
  const date = dateOfDayNumber(days.value);
  return isAcceptedYear(date.year) ? { value: toIsoDate(date) } : refuse('dateOutOfRange');
}
