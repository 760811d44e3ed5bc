/** Apparent geocentric positions on the true ecliptic and equinox of date. docs/methods.md gives their errors. */
import { DEG_PER_RAD, normalizeDeg, RAD_PER_DEG } from '@/core/math/angles';
import { type Instant, instantOfUt } from '@/core/time/instant';

import { apparentPlace, type Earth, earthFrom, AT_ORIGIN } from './apparent';
import { meanLilith, meanNode, type MeanPlace } from './lunarPoints';
import { type Orientation, orientationAt } from './orientation';
import { type Motion, openTable, type Table } from './table';
import type { SeriesName } from './tableFormat';

const { asin, sin, sqrt } = Math;

export type EphemerisBody = Exclude<SeriesName, 'barycentre'> | 'sun' | 'meanNode' | 'meanLilith';

/** In degrees, and degrees a day. */
export interface SkyPosition {
  longitude: number;
  latitude: number;
  declination: number;
  speed: number;
}

const CHIRON_FROM_JD = instantOfUt({ date: '1650-01-01', time: '00:00:00' }).jdUt;
const CHIRON_UNTIL_JD = instantOfUt({ date: '2651-01-01', time: '00:00:00' }).jdUt;

export function hasChiron({ jdUt }: Instant): boolean {
  return jdUt >= CHIRON_FROM_JD && jdUt < CHIRON_UNTIL_JD;
}

/** The declination of a point given by its tropical longitude and its latitude. */
export function declinationDeg(longitudeDeg: number, latitudeDeg: number, orientation: Orientation): number {
  const sinLatitude = sin(latitudeDeg * RAD_PER_DEG);
  const alongEcliptic = sqrt(1 - sinLatitude * sinLatitude) * sin(longitudeDeg * RAD_PER_DEG);
  return (
    DEG_PER_RAD * asin(sinLatitude * orientation.cosObliquity + alongEcliptic * orientation.sinObliquity)
  );
}

function tabulatedPlace({ x, y, vx }: Motion): MeanPlace {
  return { longitudeDeg: x * DEG_PER_RAD, latitudeDeg: y * DEG_PER_RAD, speedDegPerDay: vx * DEG_PER_RAD };
}

/** The sky at one instant. What every body shares is worked out once. */
export class Sky {
  readonly orientation: Orientation;
  private readonly table: Table;
  private readonly jdTt: number;
  private knownMoon: Motion | null = null;
  private knownEarth: Earth | null = null;

  constructor(table: Table, jdTt: number) {
    this.table = table;
    this.jdTt = jdTt;
    this.orientation = orientationAt(jdTt);
  }

  position(body: EphemerisBody): SkyPosition {
    const { orientation } = this;
    const place = this.meanPlace(body);
    const longitude = normalizeDeg(place.longitudeDeg + orientation.nutationDeg);
    return {
      longitude,
      latitude: place.latitudeDeg,
      declination: declinationDeg(longitude, place.latitudeDeg, orientation),
      speed: place.speedDegPerDay + orientation.nutationDegPerDay,
    };
  }

  private meanPlace(body: EphemerisBody): MeanPlace {
    switch (body) {
      case 'sun':
        return apparentPlace(AT_ORIGIN, this.earth());
      case 'moon':
        return tabulatedPlace(this.moon());
      case 'trueNode':
        return tabulatedPlace(this.table.trueNode.at(this.jdTt));
      case 'meanNode':
        return meanNode(this.jdTt);
      case 'meanLilith':
        return meanLilith(this.jdTt);
      default:
        return apparentPlace(this.table[body].at(this.jdTt), this.earth());
    }
  }

  private moon(): Motion {
    return (this.knownMoon ??= this.table.moon.at(this.jdTt));
  }

  /** Outside the Moon's years only Chiron is asked for, and the barycentre stands in: under 0.9″ off. */
  private earth(): Earth {
    const { table, jdTt } = this;
    return (this.knownEarth ??= earthFrom(
      table.barycentre.at(jdTt),
      table.moon.covers(jdTt) ? this.moon() : AT_ORIGIN,
    ));
  }
}

export interface Ephemeris {
  at(instant: Instant): Sky;
}

/** Opens the bytes of assets/data/ephemeris.bin. */
export function openEphemeris(buffer: ArrayBuffer): Ephemeris {
  const table = openTable(buffer);
  return { at: (instant) => new Sky(table, instant.jdTt) };
}
