/** Secondary progressions and solar arc directions. */
import { castChart, castOnSphere, type CastOptions } from '@/core/chart/cast';
import { type ComputedChart, placeInChart, positionOf } from '@/core/chart/computedChart';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import { eclipticCrossing, localSphere, rightAscensionDeg } from '@/core/houses/sphere';
import { normalizeDeg, signedArcDeg } from '@/core/math/angles';
import { type Instant, instantAt } from '@/core/time/instant';

const DAYS_PER_TROPICAL_YEAR = 365.24219;
export const PROGRESSION_METHODS = ['secondary', 'solarArc'] as const;
export type ProgressionMethod = (typeof PROGRESSION_METHODS)[number];

export interface Progression {
  chart: ComputedChart;
  /** How far the progressed Sun has come, in the chart's zodiac; negative before birth. */
  solarArcDeg: number;
}

/** The natal meridian moves on by the solar arc, and the houses follow from it at the birth latitude. */
function secondary(
  ephemeris: Ephemeris,
  natal: ComputedChart,
  sky: ComputedChart,
  arcDeg: number,
  options: CastOptions,
): ComputedChart {
  if (!natal.sphere) return sky;
  const meridianDeg = eclipticCrossing(natal.sphere, 0, 0) - natal.ayanamsaDeg + arcDeg + sky.ayanamsaDeg;
  const { cosObliquity, obliquityDeg } = sky.orientation;
  const sphere = localSphere(
    rightAscensionDeg(meridianDeg, cosObliquity),
    natal.sphere.latitudeDeg,
    obliquityDeg,
  );
  return castOnSphere(ephemeris.at(sky.instant), sky.instant, sphere, options);
}

/** Every point and cusp moves by the same arc. */
function directed(natal: ComputedChart, arcDeg: number, speed: number): ComputedChart {
  const move = (longitude: number): number => normalizeDeg(longitude + arcDeg);
  const houses = natal.houses && {
    ...natal.houses,
    ascendant: move(natal.houses.ascendant),
    midheaven: move(natal.houses.midheaven),
    vertex: move(natal.houses.vertex),
    cusps: natal.houses.cusps.map(move),
  };
  const frame = { ...natal, houses, sphere: null };
  const positions = natal.positions.map(({ body, longitude, latitude }) =>
    placeInChart(frame, body, { longitude: move(longitude), latitude, speed }),
  );
  return { ...frame, positions };
}

/** A day after birth stands for each tropical year of life. */
export function progress(
  ephemeris: Ephemeris,
  natal: ComputedChart,
  to: Instant,
  method: ProgressionMethod,
  options: CastOptions,
): Progression {
  const years = (to.jdUt - natal.instant.jdUt) / DAYS_PER_TROPICAL_YEAR;
  const sky = castChart(ephemeris, instantAt(natal.instant.jdUt + years), null, options);
  const sun = positionOf(sky, 'sun');
  const meanArcDeg = (360 * years) / DAYS_PER_TROPICAL_YEAR;
  const solarArcDeg =
    meanArcDeg + signedArcDeg(positionOf(natal, 'sun').longitude + meanArcDeg, sun.longitude);
  const chart =
    method === 'secondary'
      ? secondary(ephemeris, natal, sky, solarArcDeg, options)
      : directed(natal, solarArcDeg, sun.speed);
  return { chart: { ...chart, isProgressed: true }, solarArcDeg };
}
