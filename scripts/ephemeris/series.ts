/** What each series of the table holds, and how finely. */
import { LIGHT_AU_PER_DAY } from '@/core/ephemeris/constants';
import type { SeriesName } from '@/core/ephemeris/tableFormat';
import { RAD_PER_ARCSEC } from '@/core/math/angles';
import { instantOfUt } from '@/core/time/instant';

import { MOON } from './bodies';
import { meanEclipticOfDate } from './frames';
import { heliocentric, interpolate, MOON_VELOCITY, type Trajectory } from './trajectory';
import { cross, intoFrame, length, type Vector } from './vectors';

export interface SeriesPlan {
  spanJdTt: [number, number];
  segmentDays: number;
  coefficientCounts: Vector;
  quanta: Vector;
  /** Whether the first component is a longitude, which has to be made continuous. */
  wraps: boolean;
  sample(trajectory: Trajectory, jdTt: number): Vector;
}

function span(firstDate: string, lastDate: string): [number, number] {
  const jd = (date: string): number => instantOfUt({ date, time: '00:00:00' }).jdUt;
  return [jd(firstDate), jd(lastDate)];
}

/** The margin lets a search that starts on an accepted date look a year either way. */
const CHART_SPAN = span('1798-12-01', '2401-02-01');
const CHIRON_SPAN = span('1649-12-01', '2651-02-01');

const QUANTUM_RAD = 0.005 * RAD_PER_ARCSEC;

/** `nearestAu` is the body's least distance from the Earth, where an error looks largest. */
function orbit(
  body: Exclude<SeriesName, 'moon' | 'trueNode'>,
  nearestAu: number,
  segmentDays: number,
  coefficientCounts: Vector,
  spanJdTt: [number, number] = CHART_SPAN,
): SeriesPlan {
  const quantum = QUANTUM_RAD * nearestAu;
  return {
    spanJdTt,
    segmentDays,
    coefficientCounts,
    quanta: [quantum, quantum, quantum],
    wraps: false,
    sample: (trajectory, jdTt) => intoFrame(meanEclipticOfDate(jdTt), heliocentric(trajectory, body, jdTt)),
  };
}

/** The geocentric place one light-time ago is the apparent place: the Earth's own motion cancels. */
function apparentMoon(trajectory: Trajectory, jdTt: number): Vector {
  const distance = length(interpolate(trajectory, MOON, jdTt));
  const emitted = interpolate(trajectory, MOON, jdTt - distance / LIGHT_AU_PER_DAY);
  const [x, y, z] = intoFrame(meanEclipticOfDate(jdTt), emitted);
  return [Math.atan2(y, x), Math.atan2(z, Math.hypot(x, y)), distance];
}

function osculatingNode(trajectory: Trajectory, jdTt: number): Vector {
  const pole = cross(interpolate(trajectory, MOON, jdTt), interpolate(trajectory, MOON_VELOCITY, jdTt));
  const [x, y] = intoFrame(meanEclipticOfDate(jdTt), pole);
  return [Math.atan2(x, -y), 0, 0];
}

export const PLANS: Record<SeriesName, SeriesPlan> = {
  moon: {
    spanJdTt: CHART_SPAN,
    segmentDays: 16,
    coefficientCounts: [17, 16, 7],
    quanta: [QUANTUM_RAD, 2 * QUANTUM_RAD, 1e-7],
    wraps: true,
    sample: apparentMoon,
  },
  trueNode: {
    spanJdTt: CHART_SPAN,
    segmentDays: 32,
    coefficientCounts: [22, 0, 0],
    quanta: [8 * QUANTUM_RAD, 1, 1],
    wraps: true,
    sample: osculatingNode,
  },
  barycentre: orbit('barycentre', 0.3, 128, [11, 11, 4], CHIRON_SPAN),
  mercury: orbit('mercury', 0.55, 44, [19, 19, 16]),
  venus: orbit('venus', 0.26, 100, [11, 11, 9]),
  mars: orbit('mars', 0.37, 160, [11, 11, 8]),
  jupiter: orbit('jupiter', 4, 256, [7, 7, 5]),
  saturn: orbit('saturn', 8, 256, [6, 6, 4]),
  uranus: orbit('uranus', 17, 256, [6, 6, 4]),
  neptune: orbit('neptune', 29, 256, [5, 5, 3]),
  pluto: orbit('pluto', 29, 256, [5, 5, 4]),
  chiron: orbit('chiron', 7.5, 256, [6, 6, 5], CHIRON_SPAN),
  ceres: orbit('ceres', 1.6, 512, [13, 13, 11]),
  pallas: orbit('pallas', 1.2, 512, [16, 16, 16]),
  juno: orbit('juno', 1, 512, [17, 17, 16]),
  vesta: orbit('vesta', 1.1, 512, [14, 14, 12]),
};
