/** The shape of assets/data/zones.tzjson, shared by its generator and its reader. */
import { wrap } from '@/core/math/angles';
import type { Coordinates } from '@/core/math/globe';

/** Seconds ahead of Greenwich, DST's saving, and 1 where each place kept its own mean time. */
export type ClockKind = [standardSeconds: number, savingSeconds: number, isLocalMean: 0 | 1];

export interface ZoneData {
  /** The city whose history the zone records. */
  city?: Coordinates & { countryCode: string };
  /** The countries that have 95% of their places in this zone. */
  coveredCountries: string[];
  firstKind: ClockKind;
  /** Each distinct change: the seconds since the change before (at first, since 1970), and the new kind. */
  changes: [number, ...ClockKind][];
  /** The zone's history, as indexes into `changes`. */
  history: number[];
}

/** The atlas places of one zone and country in a cell, three base-36 characters each. */
export type CellGroup = [timezoneId: string, countryCode: string, points: string];

export interface ZoneTableData {
  version: string;
  zones: Record<string, ZoneData>;
  /** Other names for a zone. */
  links: Record<string, string>;
  cells: Record<number, CellGroup[] | undefined>;
}

export const POINT_CHARACTERS = 3;
/** Three characters hold a grid of this many steps each way: about 500 m. */
const STEPS = 216;

/** The one-degree cell that holds a place. */
export function cellOf({ latitude, longitude }: Coordinates): number {
  return (Math.floor(latitude) + 90) * 360 + wrap(Math.floor(longitude), 360);
}

export function encodePoint({ latitude, longitude }: Coordinates): string {
  const [row, column] = [latitude, longitude].map((degrees) => Math.floor(wrap(degrees, 1) * STEPS));
  return (row * STEPS + column).toString(36).padStart(POINT_CHARACTERS, '0');
}

/** `corner` is the cell's south-west corner. */
export function decodePoint(text: string, corner: Coordinates): Coordinates {
  const code = parseInt(text, 36);
  return {
    latitude: corner.latitude + (Math.floor(code / STEPS) + 0.5) / STEPS,
    longitude: corner.longitude + ((code % STEPS) + 0.5) / STEPS,
  };
}
