/** One chart as a row of CSV cells, in and out. */
import { isInternetOffset, parseUtcOffset } from '@/core/parse/offset';
import { refuse } from '@/core/parse/parsed';
import type { ChartContent } from '@/core/records/chart';
import { formatDecimal, formatOffset, MINUS } from '@/core/text/figures';
import { savingSeconds, utcOffsetSeconds } from '@/core/time/clock';

import type { Column, Header } from './csvColumns';
import { type CellDoubt, type Entry, isProblem, unlessUnknown } from './records';

/** A spreadsheet would run such text as a formula. An apostrophe in front keeps it text, and is taken off on reading. */
const FORMULA = /^'*[=+\-@\t\r]/;
const DATE_WITH_TIME = /^(.{6,40}?)[ T]+(\d\d?:\d\d[\d:.]*(?: ?[ap]m)?) ?(z|[+-]\d\d:?\d\d)?$/i;

const MIDNIGHT = /^([0:.]+|12[0:]* ?am)$/i;
/** A spreadsheet keeps 06:00 as 0.25. */
const DAY_FRACTION = /^0[.,]\d\d$/;

function asText(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

function fromText(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

export function readRow(cells: string[], line: number, { columns }: Header): Entry {
  if (cells.slice(columns.length).some((cell) => cell.trim())) return { line, ...refuse('csvExtraCells') };
  const cell = (column: Column): string => fromText(cells[columns.indexOf(column)]?.trim() ?? '');
  const known = (column: Column): string => unlessUnknown(cell(column));

  const [, date = cell('date'), timeInDate = '', offsetInDate = ''] = DATE_WITH_TIME.exec(cell('date')) ?? [];
  const time = known('time');
  const zone = known('timezoneId');
  const isZoneId = /^[a-z]+\//i.test(zone);
  const isBareMidnight = MIDNIGHT.test(timeInDate) && !/[1-9]/.test(offsetInDate);
  const offsetText =
    known('offset') || (isBareMidnight ? '' : offsetInDate) || (isInternetOffset(zone) ? zone : '');
  const offset = offsetText ? parseUtcOffset(offsetText) : undefined;
  if (offset?.problem) return { line, text: offsetText, problem: offset.problem };

  const doubts: CellDoubt[] = [];
  if (!time && isBareMidnight) doubts.push({ kind: 'midnight', text: cell('date') });
  if (DAY_FRACTION.test(time)) doubts.push({ kind: 'dayFraction', text: time });
  if (zone && !isZoneId && !offsetText) doubts.push({ kind: 'zoneName', text: zone });
  const hasNameParts = columns.includes('firstName') && columns.includes('surname');
  const nameParts = [cell('firstName'), cell('name'), cell('surname')];
  return {
    line,
    doubts,
    name: (hasNameParts && cell('name')) || nameParts.filter(Boolean).join(' '),
    date,
    time: time ? `${time} ${known('meridiem')}`.trim() : timeInDate,
    place: [cell('place'), known('region'), known('country')].filter(Boolean).join(', '),
    latitude: known('latitude'),
    longitude: known('longitude'),
    offset: offset && {
      kind: 'total',
      seconds: offset.value,
      savingSeconds: known('saving') ? parseUtcOffset(known('saving')).value : undefined,
    },
    timezoneId: isZoneId ? zone : undefined,
    notes: cell('notes'),
    tags: cell('tags'),
    rating: known('rating'),
  };
}

/** Midnight in a date's cell is a spreadsheet's filler, unless other rows keep their birth times there. */
export function withoutFillerTimes(entries: Entry[], { columns }: Header): Entry[] {
  const isMidnight = (entry: Entry): boolean => !isProblem(entry) && entry.doubts?.[0]?.kind === 'midnight';
  const hasTime = (entry: Entry): boolean => !isProblem(entry) && entry.time !== '' && !isMidnight(entry);
  if (!columns.includes('time') && entries.some(hasTime)) return entries;
  return entries.map((entry) =>
    !isProblem(entry) && isMidnight(entry) ? { ...entry, time: '', doubts: entry.doubts?.slice(1) } : entry,
  );
}

export function writeRow(chart: ChartContent): Partial<Record<Column, string>> {
  return {
    name: asText(chart.name),
    date: chart.localDate,
    time: chart.timeKnown ? chart.localTime : '',
    offset: `UTC${formatOffset(utcOffsetSeconds(chart)).replace(MINUS, '-')}`,
    place: asText(chart.placeName),
    latitude: formatDecimal(chart.latitude),
    longitude: formatDecimal(chart.longitude),
    notes: asText(chart.notes),
    tags: asText(chart.tags.join(', ')),
    rating: chart.rating ?? '',
    saving: formatOffset(savingSeconds(chart)).replace('+', ''),
    timezoneId: asText(chart.timezoneId ?? ''),
  };
}
