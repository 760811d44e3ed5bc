/** Charts as CSV. docs/formats.md describes the columns. */
import Papa from 'papaparse';

import { parseUtcOffset } from '@/core/parse/offset';
import { type Parsed, refuse } from '@/core/parse/parsed';
import type { ChartContent } from '@/core/records/chart';
import { formatDecimal, formatOffset, MINUS } from '@/core/text/figures';
import { savingSeconds, utcOffsetSeconds } from '@/core/time/clock';

import { type Column, findHeader, type Header, HEADERS } from './csvColumns';
import { type Entry, MAX_IMPORT_CHARTS, unlessUnknown } from './records';

/** A spreadsheet would run such text as a formula. An apostrophe in front keeps it text, and is taken off on reading. */
const FORMULA = /^'*[=+\-@\t\r]/;
const DATE_WITH_TIME = /^(.{6,40}?)[ T]+(\d\d?:\d\d[\d:.]*(?: ?[ap]m)?) ?(z|[+-]\d\d:?\d\d)?$/i;
const MOST_BROKEN_QUOTES = 200;

function asText(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

function fromText(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

/** A spreadsheet may put a time into a date's cell. Midnight there is its filler, not a birth time. */
function splitDateCell(cell: string): { date: string; time: string; offset: string } {
  const [, date = cell, time = '', offset = ''] = DATE_WITH_TIME.exec(cell) ?? [];
  return /^([0:.]*|12[0:]* ?am)$/i.test(time) ? { date, time: '', offset: '' } : { date, time, offset };
}

function readRow(cells: string[], line: number, { columns }: Header): Entry {
  if (cells.slice(columns.length).some((cell) => cell.trim())) return { line, ...refuse('csvExtraCells') };
  const cell = (column: Column): string => fromText(cells[columns.indexOf(column)]?.trim() ?? '');
  const known = (column: Column): string => unlessUnknown(cell(column));

  const dated = splitDateCell(cell('date'));
  const offsetText = known('offset') || dated.offset;
  const offset = offsetText ? parseUtcOffset(offsetText) : undefined;
  if (offset?.problem) return { line, text: offsetText, problem: offset.problem };
  return {
    line,
    name: cell('name'),
    date: dated.date,
    time: known('time') || dated.time,
    place: [cell('place'), known('region'), known('country')].filter(Boolean).join(', '),
    latitude: known('latitude'),
    longitude: known('longitude'),
    offset: offset && {
      kind: 'total',
      seconds: offset.value,
      savingSeconds: known('saving') ? parseUtcOffset(known('saving')).value : undefined,
    },
    timezoneId: known('timezoneId') || undefined,
    notes: cell('notes'),
    tags: cell('tags'),
    rating: known('rating'),
  };
}

function missingColumn({ columns }: Header): Column | undefined {
  const hasCoordinates = columns.includes('latitude') && columns.includes('longitude');
  const needed: Column[] = hasCoordinates ? ['name', 'date'] : ['name', 'date', 'place'];
  return needed.find((column) => !columns.includes(column));
}

/** Reads from a line on. A broken quote would swallow the rows after it, so reading stops there and gives that line. */
function readRows(lines: string[], fromLine: number, header: Header, entries: Entry[]): number | null {
  const dateAt = header.columns.indexOf('date');
  let line = fromLine;
  let brokenLine: number | null = null;
  Papa.parse<string[]>(lines.slice(fromLine - 1).join('\n'), {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      if (errors.length > 0) brokenLine = line;
      if (errors.length > 0 || entries.length > MAX_IMPORT_CHARTS) return parser.abort();
      const joined = cells.join('');
      const isRepeatedHeader = cells[dateAt] === header.titles[dateAt];
      if (joined.trim() && !isRepeatedHeader) entries.push(readRow(cells, line, header));
      line += joined.split('\n').length;
    },
  });
  return brokenLine;
}

export function readCsv(text: string): Parsed<{ entries: Entry[]; ignoredColumns: string[] }> {
  const lines = text.split('\n');
  const header = findHeader(lines);
  if (!header) return refuse('fileUnknownFormat');
  const missing = missingColumn(header);
  if (missing) return refuse('csvMissingColumn', { column: HEADERS[missing][0] });

  const entries: Entry[] = [];
  let broken = readRows(lines, header.lineIndex + 2, header, entries);
  for (let count = 0; broken !== null; count++) {
    if (count === MOST_BROKEN_QUOTES) return refuse('csvQuotes');
    entries.push({ line: broken, text: lines[broken - 1], ...refuse('csvQuotes') });
    broken = readRows(lines, broken + 1, header, entries);
  }
  const isRead = (index: number): boolean =>
    header.columns.indexOf(header.columns[index] ?? 'name') === index;
  return {
    value: {
      entries,
      ignoredColumns: header.titles.filter((title, index) => title.trim() && !isRead(index)),
    },
  };
}

function writeRow(chart: ChartContent): Partial<Record<Column, string>> {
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

/** The byte order mark tells a spreadsheet that the file is UTF-8. */
export function writeCsv(charts: readonly ChartContent[]): string {
  const rows = charts.map((chart) =>
    Object.fromEntries(
      Object.entries(writeRow(chart)).map(([column, text]) => [HEADERS[column as Column][0], text]),
    ),
  );
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes: (text: string) => /[;\t]/.test(text) })}\r\n`;
}
