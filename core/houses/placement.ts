/** Which house a longitude is in. Inside the polar circles cusps can run backwards, or out of order. */
import { normalizeDeg } from '@/core/math/angles';
import { sum } from '@/core/math/numbers';

/** A point that rounding has left this far short of a cusp is on it. */
const ON_CUSP_DEG = 1e-9;

/** A stretch of the zodiac, always measured forward from its start. */
export interface Arc {
  startDeg: number;
  widthDeg: number;
}

/** 1 where the houses follow the order of the signs, −1 where they run against it. */
export function houseDirection(cusps: readonly number[]): 1 | -1 {
  const quadrantDeg = cusps[3] - cusps[0];
  return quadrantDeg < -180 || (quadrantDeg >= 0 && quadrantDeg < 180) ? 1 : -1;
}

/** Whether the cusps go once round the circle, in either direction. */
export function areInOrder(cusps: readonly number[]): boolean {
  const direction = houseDirection(cusps);
  return sum(cusps.map((cusp, index) => normalizeDeg(direction * (cusps[(index + 1) % 12] - cusp)))) < 361;
}

/** The house, 1 to 12, of the last cusp passed. In every system cusps 7 to 12 stand opposite cusps 1 to 6. */
export function houseAt(longitude: number, cusps: readonly number[]): number {
  const direction = houseDirection(cusps);
  const reachedDeg = direction * longitude + ON_CUSP_DEG;
  let house = 1;
  let leastDeg = 360;
  for (let index = 0; index < 6; index++) {
    let pastDeg = reachedDeg - direction * cusps[index];
    if (pastDeg < 0) pastDeg += 360;
    const isPastOpposite = pastDeg >= 180;
    if (isPastOpposite) pastDeg -= 180;
    if (pastDeg < leastDeg) {
      leastDeg = pastDeg;
      house = index + (isPastOpposite ? 7 : 1);
    }
  }
  return house;
}

/** The longitudes that `houseAt` gives to a house. */
export function houseArc(house: number, cusps: readonly number[]): Arc {
  const direction = houseDirection(cusps);
  const cusp = cusps[house - 1];
  const widthDeg = Math.min(
    ...cusps.map((other, index) => (index === house - 1 ? 360 : normalizeDeg(direction * (other - cusp)))),
  );
  return { startDeg: direction === 1 ? cusp : normalizeDeg(cusp - widthDeg), widthDeg };
}
