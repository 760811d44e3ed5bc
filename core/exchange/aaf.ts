/** The Astrological Exchange Format, as astro.com and Astrolog write it. docs/formats.md describes it. */
import { toSexagesimal } from '@/core/chart/zodiac';
import { isOneOf } from '@/core/collections';
import { parseUtcOffset } from '@/core/parse/offset';
import { type Parsed, refuse } from '@/core/parse/parsed';
import { type ChartContent, RODDEN_RATINGS, unixSecondsOfMoment } from '@/core/records/chart';
import { toHoursMinutesSeconds } from '@/core/text/figures';
import { fromIsoDate, toOldStyle, twoDigits } from '@/core/time/calendar';
import { keepsLocalMeanTime, savingSeconds, utcOffsetSeconds } from '@/core/time/clock';
import { instantOfUnixSeconds } from '@/core/time/instant';

import { type Entry, type StatedOffset, unlessUnknown } from './records';

/** Each time type's saving, in seconds. */
const SAVINGS = new Map(Object.entries({ 0: 0, 1: 3600, 2: 7200, h: 1800, w: 3600, m: 0 }));

export const AAF_RECORD = /^[^\S\n]*#A93:/im;

interface Chunk {
  line: number;
  tag: string;
  text: string;
}

/** Fields have no quoting: a comma in one is written as a semicolon. */
function fieldsOf(chunk: Chunk | undefined): string[] {
  return (chunk?.text ?? '').split(',').map((field) => field.trim().replace(/^\*$/, '').replace(/;/g, ','));
}

function readOffset(offsetText: string, timeType: string): Parsed<StatedOffset | undefined> {
  const standard = offsetText ? parseUtcOffset(offsetText) : undefined;
  if (standard?.problem) return standard;
  if (timeType === 'l')
    return {
      value: { kind: 'localMean', nearSeconds: standard?.value, isExact: /[ew]\d+:/i.test(offsetText) },
    };
  const saving = SAVINGS.get(timeType || '0');
  if (saving === undefined) return refuse('aafTimeType');
  if (!standard)
    return { value: ['', 'm'].includes(timeType) ? undefined : { kind: 'saving', seconds: saving } };
  return { value: { kind: 'total', seconds: standard.value + saving, savingSeconds: saving } };
}

function readRecord([first, ...rest]: Chunk[]): Entry {
  const { line, text } = first;
  if (first.tag !== 'A93') return { line, text, ...refuse('aafOrphanLine') };
  const [surname, firstName, , date, time, ...place] = fieldsOf(first);
  if (time === undefined) return { line, text, ...refuse('aafTooFewFields') };

  const second = rest.find(({ tag }) => tag === 'B93');
  const [julianDay, latitude = '', longitude = '', offsetText = '', timeType = ''] = fieldsOf(second);
  const offset = readOffset(offsetText, timeType.toLowerCase());
  if (second && offset.problem) return { line: second.line, text: second.text, problem: offset.problem };

  const rating = rest.find((chunk) => chunk.tag === 'SRC' && isOneOf(RODDEN_RATINGS, chunk.text.trim()));
  const remarks = rest.filter((chunk) => ['COM', 'SRC', 'VIA'].includes(chunk.tag) && chunk !== rating);
  return {
    line,
    name: [firstName, surname].filter(Boolean).join(' '),
    date: date.replace(/(\d) ?[gj]$/i, '$1'),
    oldStyle: /j$/i.test(date),
    time: unlessUnknown(time),
    place: place.filter(Boolean).join(', '),
    latitude,
    longitude,
    offset: offset.value,
    julianDay: Number(julianDay) || undefined,
    notes: remarks.map((chunk) => chunk.text.trimEnd()).join('\n'),
    rating: rating?.text,
  };
}

export function readAaf(text: string): Entry[] {
  const records: Chunk[][] = [];
  let current: Chunk[] = [];
  text.split('\n').forEach((content, index) => {
    const [, name, body] = /^\s*#(\w*):?([^]*)$/.exec(content) ?? [];
    const last = current[current.length - 1];
    if (name === undefined) {
      if (last?.tag === 'COM') last.text += `\n${content}`;
      return;
    }
    const tag = name.toUpperCase();
    // A second #B93 belongs to a record whose #A93 has been lost.
    const isOrphan = tag === 'B93' && (records.length === 0 || current.some((chunk) => chunk.tag === tag));
    if (tag === 'A93' || isOrphan) records.push((current = []));
    current.push({ line: index + 1, tag, text: body });
  });
  return records.map(readRecord);
}

function field(text: string): string {
  return text.replace(/,/g, ';') || '*';
}

function coordinate(degreesSigned: number, [positive, negative]: string[]): string {
  const { degrees, minutes, seconds } = toSexagesimal(degreesSigned, true);
  return `${degrees}${degreesSigned < 0 ? negative : positive}${twoDigits(minutes)}:${twoDigits(seconds)}`;
}

/** A saving that has no time type, such as 20 minutes, goes into the offset. */
function offsetFields(chart: ChartContent): string {
  const [timeType, saving] = [...SAVINGS].find(([, seconds]) => seconds === savingSeconds(chart)) ?? ['0', 0];
  const standard = utcOffsetSeconds(chart) - saving;
  const { hours, minutes, seconds } = toHoursMinutesSeconds(standard);
  const isLocalMean = !chart.dst && keepsLocalMeanTime(chart, chart.longitude);
  const offset = `${hours}h${standard < 0 ? 'w' : 'e'}${twoDigits(minutes)}${seconds || isLocalMean ? `:${twoDigits(seconds)}` : ''}`;
  return `${offset},${isLocalMean ? 'L' : timeType}`;
}

function writeRecord(chart: ChartContent): string[] {
  const { year, month, day } = fromIsoDate(chart.oldStyle ? toOldStyle(chart.localDate) : chart.localDate);
  const date = `${day}.${month}.${year}${chart.oldStyle ? 'j' : 'g'}`;
  const [, place = chart.placeName, country = ''] = /^(.+), ([^,]+)$/.exec(chart.placeName) ?? [];
  const julianDay = chart.timeKnown ? instantOfUnixSeconds(unixSecondsOfMoment(chart)).jdUt.toFixed(6) : '*';
  const position = `${coordinate(chart.latitude, ['n', 's'])},${coordinate(chart.longitude, ['e', 'w'])}`;
  return [
    `#A93:*,${field(chart.name)},*,${date},${chart.timeKnown ? chart.localTime : '*'},${field(place)},${field(country)}`,
    `#B93:${julianDay},${position},${offsetFields(chart)}`,
    ...(chart.rating ? [`#SRC:${chart.rating}`] : []),
    ...(chart.notes ? chart.notes.split(/\r\n?|\n/).map((line) => `#COM:${line}`) : []),
  ];
}

export function writeAaf(charts: readonly ChartContent[]): string {
  return `${charts.flatMap(writeRecord).join('\n')}\n`;
}
