/** The Moon's phase, and its void-of-course periods. */
import { aspectOffsetsDeg, MAJOR_ASPECTS, type MajorAspect } from '@/core/aspects/orbs';
import { type Planet, PLANETS } from '@/core/chart/points';
import type { Sign } from '@/core/chart/zodiac';
import { sortedBy } from '@/core/collections';
import type { Ayanamsa } from '@/core/ephemeris/ayanamsa';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import { cosDeg, normalizeDeg } from '@/core/math/angles';

import { findCrossings } from './crossings';
import { findIngresses } from './skyEvents';
import { around, moonAheadOf } from './track';

/** Each begins at a multiple of 45° of elongation. */
const LUNAR_PHASES = [
  'new',
  'crescent',
  'firstQuarter',
  'gibbous',
  'full',
  'disseminating',
  'lastQuarter',
  'balsamic',
] as const;

export interface LunarPhase {
  name: (typeof LUNAR_PHASES)[number];
  /** How far the Moon is ahead of the Sun. */
  elongationDeg: number;
  /** The lit share of the disc, to half a percent. */
  illumination: number;
}

export function lunarPhase(sunLongitude: number, moonLongitude: number): LunarPhase {
  const elongationDeg = normalizeDeg(moonLongitude - sunLongitude);
  return {
    name: LUNAR_PHASES[Math.floor(elongationDeg / 45)],
    elongationDeg,
    illumination: (1 - cosDeg(elongationDeg)) / 2,
  };
}

export interface VoidPeriod {
  fromJd: number;
  toJd: number;
  /** Null when the Moon makes no aspect in the whole sign. */
  lastAspect: { type: MajorAspect; planet: Planet } | null;
  nextSign: Sign;
}

const LONGEST_SIGN_DAYS = 2.6;
const ASPECT_AT_OFFSET = Object.fromEntries(
  MAJOR_ASPECTS.flatMap((type) => aspectOffsetsDeg(type).map((offsetDeg) => [offsetDeg, type])),
);

/** In the sign that the Moon is in: from its last major aspect to the Sun or a planet, until its ingress. */
export function voidOfCourse(ephemeris: Ephemeris, jdUt: number, ayanamsa: Ayanamsa | null): VoidPeriod {
  const ingresses = findIngresses(ephemeris, 'moon', around(jdUt, LONGEST_SIGN_DAYS), ayanamsa);
  const nextAt = ingresses.findIndex((ingress) => ingress.jdUt > jdUt);
  const inSign = { fromJd: ingresses[nextAt - 1].jdUt, toJd: ingresses[nextAt].jdUt };
  const aspects = PLANETS.filter((planet) => planet !== 'moon').flatMap((planet) =>
    findCrossings(moonAheadOf(ephemeris, planet), inSign, MAJOR_ASPECTS.flatMap(aspectOffsetsDeg)).map(
      (exact) => ({
        jdUt: exact.jdUt,
        aspect: { type: ASPECT_AT_OFFSET[exact.longitude], planet },
      }),
    ),
  );
  const last = sortedBy(aspects, (exact) => exact.jdUt).pop();
  return {
    fromJd: last?.jdUt ?? inSign.fromJd,
    toJd: inSign.toJd,
    lastAspect: last?.aspect ?? null,
    nextSign: ingresses[nextAt].sign,
  };
}
