/** Fits Chebyshev segments to each series and packs them in the table's format. */
import {
  type ComponentLayout,
  encodeHeader,
  HEADER_NUMBERS,
  layOutRecord,
  SERIES,
} from '@/core/ephemeris/tableFormat';
import { range, sum } from '@/core/math/numbers';

import { PLANS, type SeriesPlan } from './series';
import type { Trajectory } from './trajectory';

const NODE_COUNT = 48;
const NODE_ANGLES = range(NODE_COUNT).map((node) => (Math.PI * (node + 0.5)) / NODE_COUNT);
const TURN = 2 * Math.PI;

/** Whole-number coefficients for each of the three components. */
type Segment = number[][];

function fitSegment(plan: SeriesPlan, trajectory: Trajectory, startJdTt: number): Segment {
  const samples = NODE_ANGLES.map((angle) =>
    plan.sample(trajectory, startJdTt + (plan.segmentDays * (1 + Math.cos(angle))) / 2),
  );
  if (plan.wraps) {
    for (let i = 1; i < NODE_COUNT; i++)
      samples[i][0] -= TURN * Math.round((samples[i][0] - samples[i - 1][0]) / TURN);
  }
  return plan.coefficientCounts.map((count, component) =>
    range(count).map((k) => {
      const total = sum(samples.map((sample, node) => sample[component] * Math.cos(k * NODE_ANGLES[node])));
      return Math.round(((k === 0 ? 1 : 2) * total) / NODE_COUNT / plan.quanta[component]);
    }),
  );
}

function narrowestLayout(plan: SeriesPlan, segments: Segment[], component: number): ComponentLayout {
  const largest = range(plan.coefficientCounts[component]).map((k) =>
    segments.reduce((most, segment) => Math.max(most, Math.abs(segment[component][k])), 0),
  );
  if (!largest.every((value) => value < 2 ** 31)) throw new RangeError('A coefficient does not fit 32 bits.');
  const countWiderThan = (bits: number): number =>
    largest.findLastIndex((value) => value >= 2 ** (bits - 1)) + 1;
  return {
    quantum: plan.quanta[component],
    count32: countWiderThan(16),
    count16: countWiderThan(8) - countWiderThan(16),
    count8: largest.length - countWiderThan(8),
  };
}

function packRecords(segments: Segment[], components: ComponentLayout[]): Buffer {
  const { starts, recordBytes } = layOutRecord(components);
  const packed = Buffer.alloc(segments.length * recordBytes);
  segments.forEach((segment, index) => {
    const record = packed.subarray(index * recordBytes);
    components.forEach(({ count32, count16 }, component) => {
      const { start32, start16, start8 } = starts[component];
      segment[component].forEach((value, k) => {
        if (k < count32) record.writeInt32LE(value, 4 * (start32 + k));
        else if (k < count32 + count16) record.writeInt16LE(value, 2 * (start16 + k - count32));
        else record.writeInt8(value, start8 + k - count32 - count16);
      });
    });
  });
  return packed;
}

export function fitTable(trajectory: Trajectory): Buffer {
  const headers: number[] = [];
  let byteOffset = SERIES.length * HEADER_NUMBERS * 8;
  const records = SERIES.map((name) => {
    const plan = PLANS[name];
    const { segmentDays } = plan;
    const [startJdTt, endJdTt] = plan.spanJdTt;
    const segmentCount = Math.ceil((endJdTt - startJdTt) / segmentDays);
    const segments = range(segmentCount).map((index) =>
      fitSegment(plan, trajectory, startJdTt + index * segmentDays),
    );
    const components = range(3).map((component) => narrowestLayout(plan, segments, component));
    const packed = packRecords(segments, components);
    const recordBytes = packed.length / segmentCount;
    headers.push(
      ...encodeHeader({ startJdTt, segmentDays, segmentCount, byteOffset, recordBytes, components }),
    );
    byteOffset += packed.length;
    return packed;
  });
  return Buffer.concat([new Uint8Array(Float64Array.from(headers).buffer), ...records]);
}
