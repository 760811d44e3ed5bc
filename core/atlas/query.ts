/** Reads a place query as a name, and trailing words that narrow it by region or country. */
import { unique } from '@/core/collections';
import { range } from '@/core/math/numbers';
import { characterCount } from '@/core/records/fields';
import { foldWords } from '@/core/text/fold';

const MIN_QUERY_LETTERS = 2;
export const MAX_RESULTS = 50;
const LONGEST_QUERY = 200;
const MOST_QUALIFYING_WORDS = 6;

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sankt', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** The key of a name, at build time and at query time alike. */
export function placeKey(name: string): string {
  return foldWords(name)
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

/** The last word may be unfinished, so "Port St" is tried both as Saint and as typed. */
export function prefixKeys(name: string): string[] {
  const key = placeKey(name);
  return unique([key, key.replace(/[^ ]*$/, () => foldWords(name).split(' ').pop() ?? '')]);
}

export function isSearchable(query: string): boolean {
  return characterCount(foldWords(query)) >= MIN_QUERY_LETTERS;
}

export interface Reading {
  name: string;
  /** Each names a region or a country, or several in a row. */
  qualifiers: string[];
  /** Whether the user marked where the name ends, with a comma or a bracket. */
  marked: boolean;
}

/** The whole text as a name, and then each way of dividing it. */
export function readingsOf(query: string): Reading[] {
  const parts = query
    .slice(0, LONGEST_QUERY)
    .split(/[,;(/，、]/)
    .map(foldWords)
    .filter(Boolean);
  if (parts.length === 0) return [];
  const [first, ...rest] = parts;
  const words = first.split(' ');
  const divisions = range(Math.min(words.length - 1, MOST_QUALIFYING_WORDS)).map((index) => ({
    name: words.slice(0, -1 - index).join(' '),
    qualifiers: [words.slice(-1 - index).join(' '), ...rest],
    marked: false,
  }));
  return [
    { name: parts.join(' '), qualifiers: [], marked: rest.length > 0 },
    // A name may have a comma or a bracket of its own.
    ...rest.slice(0, 2).map((_, index) => ({
      name: parts.slice(0, index + 1).join(' '),
      qualifiers: rest.slice(index),
      marked: true,
    })),
    ...divisions,
  ];
}
