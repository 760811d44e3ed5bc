/** The columns of our CSV, and how a header row is found under any title rows. */
import Papa from 'papaparse';

import { keysOf, sortedBy } from '@/core/collections';

/** The header that is written, then others that are understood. */
export const HEADERS = {
  name: ['name', 'full name', 'chart name', 'client', 'client name'],
  date: ['date', 'birth date', 'date of birth', 'dob', 'birthday'],
  time: ['time', 'birth time', 'time of birth', 'local time'],
  offset: ['utc offset', 'gmt offset'],
  place: ['place', 'birth place', 'place of birth', 'place name', 'location', 'city', 'town'],
  latitude: ['latitude', 'lat'],
  longitude: ['longitude', 'lon', 'long', 'lng'],
  notes: ['notes', 'note', 'comment', 'comments'],
  tags: ['tags', 'tag'],
  rating: ['rodden rating', 'rodden', 'rating'],
  saving: ['dst included'],
  timezoneId: ['zone id', 'time zone', 'zone', 'tz'],
  firstName: ['first name', 'given name', 'forename'],
  surname: ['last name', 'surname', 'family name'],
  meridiem: ['am/pm'],
  region: ['region', 'state', 'province'],
  country: ['country'],
};
export type Column = keyof typeof HEADERS;

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_LINES = 50;

function bare(header: string): string {
  return header.toLowerCase().replace(/\(.*\)|[^a-z]/g, '');
}

function columnNamed(header: string): Column | undefined {
  const name = bare(header.slice(0, 100));
  return keysOf(HEADERS).find((column) => HEADERS[column].some((known) => bare(known) === name));
}

export interface Header {
  /** Counted from 0. */
  lineIndex: number;
  delimiter: string;
  titles: string[];
  columns: (Column | undefined)[];
}

/** The line and the separator that give the most known columns. */
export function findHeader(lines: string[]): Header | undefined {
  const candidates = lines.slice(0, MOST_TITLE_LINES).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter): Header => {
      const [titles = []] = Papa.parse<string[]>(line.slice(0, 5000), { delimiter }).data;
      return { lineIndex, delimiter, titles, columns: titles.map(columnNamed) };
    }),
  );
  const knownIn = ({ columns }: Header): number => columns.filter(Boolean).length;
  return sortedBy(
    candidates.filter((header) => knownIn(header) >= 2),
    (header) => -knownIn(header),
  )[0];
}
