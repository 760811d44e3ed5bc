/** Apparent geocentric positions on the true ecliptic and equinox of date. docs/methods.md gives their errors. */
import { DEG_PER_RAD, normalizeDeg } from '@/core/math/angles';
import { type Instant, instantOfUt } from '@/core/time/instant';

import { AT_ORIGIN, type Earth, earthFrom, placeAsSeen } from './apparent';
import { placeMeanLilith, placeMeanNode } from './lunarPoints';
import { type Orientation, orientationAt } from './orientation';
import type { SkyPosition } from './position';
import { openTable, type Series } from './table';
import type { SeriesName } from './tableFormat';

export type EphemerisBody = Exclude<SeriesName, 'barycentre'> | 'sun' | 'meanNode' | 'meanLilith';

const CHIRON_FROM_JD = instantOfUt({ date: '1650-01-01', time: '00:00:00' }).jdUt;
const CHIRON_UNTIL_JD = instantOfUt({ date: '2651-01-01', time: '00:00:00' }).jdUt;

export function hasChiron({ jdUt }: Instant): boolean {
  return jdUt >= CHIRON_FROM_JD && jdUt < CHIRON_UNTIL_JD;
}

/** Writes a body's longitude, latitude and speed on the mean equinox of date. */
type Placer = (jdTt: number, into: SkyPosition, earth: () => Earth) => void;

function tabulated(series: Series): Placer {
  return (jdTt, into) => {
    const { x, y, vx } = series.at(jdTt);
    into.longitude = x * DEG_PER_RAD;
    into.latitude = y * DEG_PER_RAD;
    into.speed = vx * DEG_PER_RAD;
  };
}

function orbiting(series: Pick<Series, 'at'>): Placer {
  return (jdTt, into, earth) => placeAsSeen(series.at(jdTt), earth(), into);
}

/** The sky at one instant. What every body shares is worked out once. */
export interface Sky {
  orientation: Orientation;
  position(body: EphemerisBody, into?: SkyPosition): SkyPosition;
}

export interface Ephemeris {
  at(instant: Instant): Sky;
}

/** Opens the bytes of assets/data/ephemeris.bin. */
export function openEphemeris(buffer: ArrayBuffer): Ephemeris {
  const { barycentre, moon, trueNode, ...orbits } = openTable(buffer);
  const placers = {
    ...Object.fromEntries(Object.entries(orbits).map(([body, series]) => [body, orbiting(series)])),
    sun: orbiting({ at: () => AT_ORIGIN }),
    moon: tabulated(moon),
    trueNode: tabulated(trueNode),
    meanNode: placeMeanNode as Placer,
    meanLilith: placeMeanLilith as Placer,
  } as Record<EphemerisBody, Placer>;

  return {
    at({ jdTt }) {
      const orientation = orientationAt(jdTt);
      let knownEarth: Earth | undefined;
      // Outside the Moon's years only Chiron is asked for, and the barycentre stands in: under 0.9″ off.
      const earth = (): Earth =>
        (knownEarth ??= earthFrom(barycentre.at(jdTt), moon.covers(jdTt) ? moon.at(jdTt) : AT_ORIGIN));
      return {
        orientation,
        position(body, into = { longitude: 0, latitude: 0, speed: 0 }) {
          placers[body](jdTt, into, earth);
          into.longitude = normalizeDeg(into.longitude + orientation.nutationDeg);
          into.speed += orientation.nutationDegPerDay;
          return into;
        },
      };
    },
  };
}
