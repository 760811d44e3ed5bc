/** Reads the ephemeris table in place: nothing is unpacked, so opening it costs no time. */
import {
  decodeHeader,
  HEADER_NUMBERS,
  layOutRecord,
  SERIES,
  type SeriesHeader,
  type SeriesName,
} from './tableFormat';

/** A series' three components and their rates per day. */
export interface Motion {
  x: number;
  y: number;
  z: number;
  vx: number;
  vy: number;
  vz: number;
}

export interface Series {
  covers(jdTt: number): boolean;
  /** Making an object is slow on Hermes, so each call overwrites the result of the last. */
  at(jdTt: number): Readonly<Motion>;
}

export type Table = Record<SeriesName, Series>;

/** A component's value and its slope against the segment's own time, which runs from −1 to 1. */
interface Reading {
  value: number;
  slope: number;
}

type ComponentReader = (recordWord: number, time: number) => Reading;

/** Clenshaw's recurrence and, at half size, its derivative's. Each call overwrites the reading of the last. */
function componentReader(buffer: ArrayBuffer, header: SeriesHeader, index: number): ComponentReader {
  const words = new Int32Array(buffer);
  const shorts = new Int16Array(buffer);
  const bytes = new Int8Array(buffer);
  const { quantum, count32, count16, count8 } = header.components[index];
  const { start32, start16, start8 } = layOutRecord(header.components).starts[index];
  // `| 0` turns the header's floats into small integers, which index an array faster.
  const firstShort = count32 | 0;
  const firstByte = (count32 + count16) | 0;
  const last = (firstByte + count8 - 1) | 0;
  const wordStart = start32 | 0;
  const shortStart = (start16 - firstShort) | 0;
  const byteStart = (start8 - firstByte) | 0;
  const reading: Reading = { value: NaN, slope: NaN };

  return (recordWord, time) => {
    const wordBase = recordWord + wordStart;
    const shortBase = 2 * recordWord + shortStart;
    const byteBase = 4 * recordWord + byteStart;
    const twice = 2 * time;
    let value = 0;
    let priorValue = 0;
    let slope = 0;
    let priorSlope = 0;
    for (let k = last; k >= 0; k--) {
      const coefficient =
        k >= firstByte ? bytes[byteBase + k] : k >= firstShort ? shorts[shortBase + k] : words[wordBase + k];
      const nextSlope = value + twice * slope - priorSlope;
      const nextValue = coefficient - priorValue + twice * value;
      priorSlope = slope;
      slope = nextSlope;
      priorValue = value;
      value = nextValue;
    }
    reading.value = (value - time * priorValue) * quantum;
    reading.slope = (2 * slope - priorValue - twice * priorSlope) * quantum;
    return reading;
  };
}

function openSeries(buffer: ArrayBuffer, name: SeriesName, header: SeriesHeader): Series {
  const { startJdTt, segmentDays, segmentCount, byteOffset, recordBytes } = header;
  if (!(byteOffset + segmentCount * recordBytes <= buffer.byteLength)) {
    throw new Error('The ephemeris table is incomplete.');
  }
  const [readX, readY, readZ] = [0, 1, 2].map((index) => componentReader(buffer, header, index));
  const endJdTt = startJdTt + segmentCount * segmentDays;
  const perDay = 2 / segmentDays;
  const motion: Motion = { x: NaN, y: NaN, z: NaN, vx: NaN, vy: NaN, vz: NaN };
  let lastJdTt = NaN;
  const covers = (jdTt: number): boolean => jdTt >= startJdTt && jdTt < endJdTt;

  return {
    covers,
    at(jdTt) {
      if (jdTt === lastJdTt) return motion;
      if (!covers(jdTt)) throw new RangeError(`The ephemeris has no ${name} at Julian day ${jdTt}.`);
      const segments = (jdTt - startJdTt) / segmentDays;
      const segment = segments | 0;
      const time = 2 * (segments - segment) - 1;
      const recordWord = (byteOffset + segment * recordBytes) >> 2;
      const x = readX(recordWord, time);
      const y = readY(recordWord, time);
      const z = readZ(recordWord, time);
      lastJdTt = jdTt;
      motion.x = x.value;
      motion.y = y.value;
      motion.z = z.value;
      motion.vx = x.slope * perDay;
      motion.vy = y.slope * perDay;
      motion.vz = z.slope * perDay;
      return motion;
    },
  };
}

export function openTable(buffer: ArrayBuffer): Table {
  const entries = SERIES.map((name, index) => {
    const numbers = new Float64Array(buffer, index * HEADER_NUMBERS * 8, HEADER_NUMBERS);
    return [name, openSeries(buffer, name, decodeHeader(Array.from(numbers)))];
  });
  return Object.fromEntries(entries) as Table;
}
