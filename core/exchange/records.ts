/** What every import format is read into, before any place or offset is looked up. */
import type { Problem } from '@/core/parse/parsed';

export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_CHARTS = 50_000;

/** In seconds ahead of Greenwich. */
export type StatedOffset =
  | { kind: 'total'; seconds: number; savingSeconds?: number }
  /** Only whether DST was in force. The zone table gives the standard offset. */
  | { kind: 'saving'; seconds: number }
  /** The longitude's own time. `nearSeconds` is the file's figure for it, and `isExact` says that has seconds. */
  | { kind: 'localMean'; nearSeconds?: number; isExact?: boolean };

/** A cell that was left out, or that could be read another way. */
export interface CellDoubt {
  kind: 'rating' | 'midnight' | 'dayFraction' | 'zoneName';
  text: string;
}

export interface RawRecord {
  /** Counted from 1. */
  line: number;
  name: string;
  date: string;
  oldStyle?: boolean;
  /** Empty when unknown, as are the coordinates. */
  time: string;
  place: string;
  latitude: string;
  longitude: string;
  offset?: StatedOffset;
  timezoneId?: string;
  julianDay?: number;
  notes?: string;
  tags?: string;
  rating?: string;
  doubts?: CellDoubt[];
}

export interface LineProblem {
  line: number;
  problem: Problem;
  /** The text at fault. */
  text?: string;
}

export type Entry = RawRecord | LineProblem;

export function isProblem(entry: object): entry is LineProblem {
  return 'problem' in entry;
}

/** What people and programs write for "not known" becomes nothing. */
export function unlessUnknown(text: string = ''): string {
  return /^([*?\-–—]+|\?\?:\?\?|#?n\/?a|null|none|unknown|unk\.?|not known)$/i.test(text.trim())
    ? ''
    : text.trim();
}
