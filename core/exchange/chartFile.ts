/** Recognises a file's format by its content, and reads its records. */
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

import { unique } from '@/core/collections';
import { type DateOrder, parseDate, provenOrder } from '@/core/parse/date';
import { type Parsed, type Refusal, refuse } from '@/core/parse/parsed';

import { AAF_RECORD, readAaf } from './aaf';
import { BACKUP_FORMAT } from './backup';
import { readCsv } from './csv';
import { QUICK_CHART_LINE, readQuickChart } from './quickChart';
import { type Entry, isProblem, MAX_IMPORT_BYTES, MAX_IMPORT_CHARTS } from './records';

export interface ChartFile {
  format: 'aaf' | 'quickChart' | 'csv';
  entries: Entry[];
  ignoredColumns?: string[];
  /** In a file that is not Unicode: names whose letters depend on its being Windows-1252. */
  legacyNames?: string[];
}

/** A byte order mark, UTF-16's included, overrides the encoding named. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

export function refuseSize(bytes: number): Refusal | null {
  return bytes > MAX_IMPORT_BYTES ? refuse('fileTooLarge', { most: MAX_IMPORT_BYTES / 1e6 }) : null;
}

function readByFormat(text: string): Parsed<ChartFile> {
  // A CSV's cells may hold anything, so a full header row outranks the other formats' marks.
  const csv = readCsv(text);
  if (csv.value) return { value: { format: 'csv', ...csv.value } };
  if (AAF_RECORD.test(text)) return { value: { format: 'aaf', entries: readAaf(text) } };
  if (QUICK_CHART_LINE.test(text)) return { value: { format: 'quickChart', entries: readQuickChart(text) } };
  return csv;
}

export function readChartFile(text: string): Parsed<ChartFile> {
  const tooLarge = refuseSize(text.length);
  if (tooLarge) return tooLarge;
  if (text.includes('\0')) return refuse('fileNotText');
  if (text.slice(0, 100).includes(BACKUP_FORMAT)) return refuse('fileIsBackup');

  const file = text.trim()
    ? readByFormat(text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n'))
    : refuse('fileEmpty');
  if (file.problem) return file;
  const { length } = file.value.entries;
  return length === 0 ? refuse('fileEmpty') : length > MAX_IMPORT_CHARTS ? refuse('tooManyCharts') : file;
}

export function readChartBytes(bytes: Uint8Array): Parsed<ChartFile> {
  const file = readChartFile(decodeText(bytes));
  if (file.problem || getBOMEncoding(bytes) || isUtf8(bytes)) return file;
  const names = file.value.entries.flatMap((entry) => (isProblem(entry) ? [] : [entry.name, entry.place]));
  return { value: { ...file.value, legacyNames: unique(names.filter((name) => /[^ -~]/.test(name))) } };
}

/** The whole date column settles day-first or month-first. If it cannot, `openDate` is one that depends on the answer. */
export function dateOrderOf({ format, entries }: ChartFile): { order?: DateOrder; openDate?: string } {
  if (format !== 'csv') return { order: 'dayFirst' };
  const dates = entries.flatMap((entry) => (isProblem(entry) || /^\d{4}/.test(entry.date) ? [] : entry.date));
  const proven = unique(dates.map(provenOrder)).filter(Boolean);
  if (proven.length === 1) return { order: proven[0] };
  return { openDate: dates.find((date) => parseDate(date).problem?.code === 'dateAmbiguous') };
}
