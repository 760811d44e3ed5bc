/**
 * The layout of the ephemeris table, shared by its generator and its reader. All numbers are little-endian.
 *
 * The file opens with one header for each name in SERIES, as 64-bit floats. A series is a run of records,
 * one for each segment of time. A record holds whole-number Chebyshev coefficients for three components:
 * first every 32-bit one, then the 16-bit ones, then the 8-bit ones, padded to four bytes.
 */

/**
 * Heliocentric x, y and z in au on the mean ecliptic and equinox of date, except for the Moon (apparent
 * longitude and latitude in radians, and distance in au) and the true node (longitude alone).
 */
export const SERIES = [
  'moon',
  'trueNode',
  'barycentre',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
  'pluto',
  'chiron',
  'ceres',
  'pallas',
  'juno',
  'vesta',
] as const;
export type SeriesName = (typeof SERIES)[number];

export interface ComponentLayout {
  /** What a coefficient of 1 stands for. */
  quantum: number;
  count32: number;
  count16: number;
  count8: number;
}

export interface SeriesHeader {
  startJdTt: number;
  segmentDays: number;
  segmentCount: number;
  byteOffset: number;
  recordBytes: number;
  components: ComponentLayout[];
}

/** Where a component's coefficients of each width start in a record, counted in units of that width. */
export interface ComponentStarts {
  start32: number;
  start16: number;
  start8: number;
}

export const HEADER_NUMBERS = 17;

export function encodeHeader(header: SeriesHeader): number[] {
  const { startJdTt, segmentDays, segmentCount, byteOffset, recordBytes, components } = header;
  const layouts = components.flatMap(({ quantum, count32, count16, count8 }) => [
    quantum,
    count32,
    count16,
    count8,
  ]);
  return [startJdTt, segmentDays, segmentCount, byteOffset, recordBytes, ...layouts];
}

export function decodeHeader(numbers: number[]): SeriesHeader {
  const [startJdTt, segmentDays, segmentCount, byteOffset, recordBytes, ...layouts] = numbers;
  const components = [0, 4, 8].map((first) => {
    const [quantum, count32, count16, count8] = layouts.slice(first);
    return { quantum, count32, count16, count8 };
  });
  return { startJdTt, segmentDays, segmentCount, byteOffset, recordBytes, components };
}

export function layOutRecord(components: ComponentLayout[]): {
  starts: ComponentStarts[];
  recordBytes: number;
} {
  let bytes = 0;
  const take = (count: number, width: number): number => {
    const start = bytes / width;
    bytes += count * width;
    return start;
  };
  const starts32 = components.map(({ count32 }) => take(count32, 4));
  const starts16 = components.map(({ count16 }) => take(count16, 2));
  const starts = components.map(({ count8 }, i) => ({
    start32: starts32[i],
    start16: starts16[i],
    start8: take(count8, 1),
  }));
  return { starts, recordBytes: Math.ceil(bytes / 4) * 4 };
}
