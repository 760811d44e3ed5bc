/** Charts as CSV. docs/formats.md describes the columns. */
import Papa from 'papaparse';

import { type Parsed, refuse } from '@/core/parse/parsed';
import type { ChartContent } from '@/core/records/chart';

import { type Column, findHeader, type Header, HEADERS } from './csvColumns';
import { readRow, withoutFillerTimes, writeRow } from './csvRow';
import { type Entry, MAX_IMPORT_CHARTS } from './records';

const MOST_BROKEN_QUOTES = 200;

function missingColumn({ columns }: Header): Column | undefined {
  const hasCoordinates = columns.includes('latitude') && columns.includes('longitude');
  const needed: Column[] = hasCoordinates ? ['name', 'date'] : ['name', 'date', 'place'];
  const present: (Column | undefined)[] = columns.map((column) =>
    column === 'firstName' || column === 'surname' ? 'name' : column,
  );
  return needed.find((column) => !present.includes(column));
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
      entries: withoutFillerTimes(entries, header),
      ignoredColumns: header.titles.filter((title, index) => title.trim() && !isRead(index)),
    },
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
