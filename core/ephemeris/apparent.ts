/** From heliocentric vectors to what is seen from the Earth's centre. Neglected terms stay under 0.02″. */
import { DEG_PER_RAD } from '@/core/math/angles';

import { PRECESSION_DEG_PER_DAY } from './ayanamsa';
import { EARTH_MOON_MASS_RATIO, LIGHT_AU_PER_DAY, SUN_GM_AU3_PER_DAY2 } from './constants';
import type { SkyPosition } from './position';
import type { Motion } from './table';

const { atan, atan2, cos, max, sin, sqrt } = Math;

const MOON_SHARE = 1 / (1 + EARTH_MOON_MASS_RATIO);
const SUN_SCHWARZSCHILD_AU = (2 * SUN_GM_AU3_PER_DAY2) / LIGHT_AU_PER_DAY ** 2;
/** 1 − cos of the Sun's radius. Behind its disc the deflection fades to nothing instead of diverging. */
const SOLAR_DISC = 1.1e-5;

export const AT_ORIGIN: Motion = { x: 0, y: 0, z: 0, vx: 0, vy: 0, vz: 0 };

export interface Earth extends Motion {
  distanceAu: number;
}

/** The Earth's centre, from the Earth–Moon barycentre and the Moon's longitude, latitude and distance. */
export function earthFrom(barycentre: Motion, moon: Motion): Earth {
  const cosLongitude = cos(moon.x);
  const sinLongitude = sin(moon.x);
  const arm = MOON_SHARE * moon.z * cos(moon.y);
  const armRate = MOON_SHARE * moon.vz;
  const x = barycentre.x - arm * cosLongitude;
  const y = barycentre.y - arm * sinLongitude;
  const z = barycentre.z - MOON_SHARE * moon.z * sin(moon.y);
  return {
    x,
    y,
    z,
    vx: barycentre.vx - armRate * cosLongitude + arm * moon.vx * sinLongitude,
    vy: barycentre.vy - armRate * sinLongitude - arm * moon.vx * cosLongitude,
    vz: barycentre.vz - arm * moon.vy,
    distanceAu: sqrt(x * x + y * y + z * z),
  };
}

/**
 * Light-time and aberration together are the relative motion over one light-time; then the Sun bends the
 * ray (Explanatory Supplement to the Astronomical Almanac, 3rd ed., 7.2.3 and 7.2.4).
 */
export function placeAsSeen(body: Motion, earth: Earth, into: SkyPosition): void {
  const { x: bodyX, y: bodyY, z: bodyZ } = body;
  const { x: earthX, y: earthY, z: earthZ, distanceAu: earthAu } = earth;
  let x = bodyX - earthX;
  let y = bodyY - earthY;
  let z = bodyZ - earthZ;
  const vx = body.vx - earth.vx;
  const vy = body.vy - earth.vy;
  const vz = body.vz - earth.vz;
  const rangeAu = sqrt(x * x + y * y + z * z);
  const lightDays = rangeAu / LIGHT_AU_PER_DAY;
  const doppler = 1 - (x * vx + y * vy + z * vz) / (rangeAu * LIGHT_AU_PER_DAY);
  x -= lightDays * vx;
  y -= lightDays * vy;
  z -= lightDays * vz;

  // The velocity was different one light-time ago, by the Sun's pull on each.
  const bodyAu = sqrt(bodyX * bodyX + bodyY * bodyY + bodyZ * bodyZ);
  const bodyPull = bodyAu === 0 ? 0 : (lightDays * SUN_GM_AU3_PER_DAY2) / (bodyAu * bodyAu * bodyAu);
  const earthPull = (lightDays * SUN_GM_AU3_PER_DAY2) / (earthAu * earthAu * earthAu);
  const seenVx = doppler * vx + bodyPull * bodyX - earthPull * earthX;
  const seenVy = doppler * vy + bodyPull * bodyY - earthPull * earthY;
  into.speed = (DEG_PER_RAD * (x * seenVy - y * seenVx)) / (x * x + y * y);

  if (bodyAu > 0) {
    const product = bodyAu * earthAu;
    const alignment = max(1 + (bodyX * earthX + bodyY * earthY + bodyZ * earthZ) / product, SOLAR_DISC);
    const bend = SUN_SCHWARZSCHILD_AU / (earthAu * alignment * product);
    const towardEarth = bend * (x * bodyX + y * bodyY + z * bodyZ);
    const fromBody = bend * (x * earthX + y * earthY + z * earthZ);
    x += towardEarth * earthX - fromBody * bodyX;
    y += towardEarth * earthY - fromBody * bodyY;
    z += towardEarth * earthZ - fromBody * bodyZ;
  }

  // The table's frame precesses, and that part of the velocity is no real motion.
  into.longitude = DEG_PER_RAD * atan2(y, x) + PRECESSION_DEG_PER_DAY * lightDays;
  into.latitude = DEG_PER_RAD * atan(z / sqrt(x * x + y * y));
}
