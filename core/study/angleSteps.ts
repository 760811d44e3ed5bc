/** The Midheaven and the Ascendant, as a table of houses gives them. */
import { computeHouses, type HouseSystem } from '@/core/houses/houses';
import type { Angles } from '@/core/houses/quadrants';
import { type LocalSphere, localSphere } from '@/core/houses/sphere';
import { normalizeDeg, oppositeDeg, wrap } from '@/core/math/angles';
import { range } from '@/core/math/numbers';
import { SECONDS_PER_DAY } from '@/core/time/calendar';
import { SECONDS_PER_DEG } from '@/core/time/clock';

import { type Step, toArcsecond, worked } from './steps';

/** Tables are printed for the north. For the south, enter them twelve hours on and take the opposite signs. */
export function angleSteps(sphere: LocalSphere, localSeconds: number, system: HouseSystem): Step[] {
  const houses = computeHouses(sphere, 'equal');
  const isTurned = computeHouses(sphere, system).midheaven !== houses.midheaven;
  const [midheaven, ascendant] = [houses.midheaven, houses.ascendant].map(toArcsecond);
  const southern = [
    worked('southernSidereal', wrap(localSeconds + SECONDS_PER_DAY / 2, SECONDS_PER_DAY)),
    worked('tableMidheaven', oppositeDeg(midheaven), 'midheaven'),
    worked('tableAscendant', oppositeDeg(ascendant), 'ascendant'),
  ];
  return [
    ...(sphere.latitudeDeg < 0 ? southern : []),
    worked('midheaven', midheaven, 'midheaven'),
    ...(isTurned ? [worked('turnedMidheaven', oppositeDeg(midheaven), 'midheaven')] : []),
    worked('ascendant', ascendant, 'ascendant'),
  ];
}

export interface HouseTable {
  /** The whole northern degrees on either side of the birth latitude. */
  latitudes: number[];
  /** Four minutes of sidereal time apart, with the angles for each latitude. */
  rows: { siderealSeconds: number; angles: Angles[] }[];
}

/** The hour of a table of houses that a student needs for this chart. */
export function houseTableFor({ armcDeg, latitudeDeg, obliquityDeg }: LocalSphere): HouseTable {
  const latitudes = [0, 1].map((more) => Math.floor(Math.abs(latitudeDeg)) + more);
  const firstDeg = 15 * Math.floor((latitudeDeg < 0 ? oppositeDeg(armcDeg) : armcDeg) / 15);
  const rows = range(16).map((row) => {
    const rowDeg = normalizeDeg(firstDeg + row);
    const angles = latitudes.map((latitude) =>
      computeHouses(localSphere(rowDeg, latitude, obliquityDeg), 'equal'),
    );
    return { siderealSeconds: rowDeg * SECONDS_PER_DEG, angles };
  });
  return { latitudes, rows };
}
