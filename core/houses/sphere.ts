/** Where great circles of the local sky cut the ecliptic. Meeus, Astronomical Algorithms, 2nd ed., ch. 13 and 14. */
import { asinDeg, atan2Deg, cosDeg, sinDeg, tanDeg } from '@/core/math/angles';
import { clamp } from '@/core/math/numbers';

/** A place's sky at one moment. */
export interface LocalSphere {
  /** The right ascension of the Midheaven: local sidereal time, in degrees. */
  armcDeg: number;
  latitudeDeg: number;
  obliquityDeg: number;
  tanLatitude: number;
  sinObliquity: number;
  cosObliquity: number;
}

/** At the pole itself no direction is east, so the place stands a hair's breadth from it. */
const NEAREST_POLE_DEG = 90 - 1e-7;

export function localSphere(armcDeg: number, latitude: number, obliquityDeg: number): LocalSphere {
  const latitudeDeg = clamp(latitude, -NEAREST_POLE_DEG, NEAREST_POLE_DEG);
  return {
    armcDeg,
    latitudeDeg,
    obliquityDeg,
    tanLatitude: tanDeg(latitudeDeg),
    sinObliquity: sinDeg(obliquityDeg),
    cosObliquity: cosDeg(obliquityDeg),
  };
}

/** Whether part of the ecliptic never rises here. */
export function isPolar({ latitudeDeg, obliquityDeg }: LocalSphere): boolean {
  return Math.abs(latitudeDeg) >= 90 - obliquityDeg;
}

/**
 * The longitude on the great circle that meets the equator `eastOfMeridianDeg` from the meridian, and
 * leans from the hour circle by the "pole" whose tangent is given. The horizon is (90°, the latitude).
 */
export function eclipticCrossing(sphere: LocalSphere, eastOfMeridianDeg: number, tanPole: number): number {
  const ascensionDeg = sphere.armcDeg + eastOfMeridianDeg;
  return atan2Deg(
    sinDeg(ascensionDeg),
    cosDeg(ascensionDeg) * sphere.cosObliquity - tanPole * sphere.sinObliquity,
  );
}

/** The right ascension of a point on the ecliptic. */
export function rightAscensionDeg(longitudeDeg: number, cosObliquity: number): number {
  return atan2Deg(sinDeg(longitudeDeg) * cosObliquity, cosDeg(longitudeDeg));
}

/** The geometric altitude of a point on the ecliptic. */
export function eclipticAltitudeDeg(sphere: LocalSphere, tropicalDeg: number): number {
  const declination = asinDeg(sphere.sinObliquity * sinDeg(tropicalDeg));
  const hourAngleDeg = sphere.armcDeg - rightAscensionDeg(tropicalDeg, sphere.cosObliquity);
  const { latitudeDeg } = sphere;
  return asinDeg(
    sinDeg(latitudeDeg) * sinDeg(declination) +
      cosDeg(latitudeDeg) * cosDeg(declination) * cosDeg(hourAngleDeg),
  );
}

/** The one rule behind sect, the Part of Fortune's reversal and the hemispheres. */
export function isAboveHorizon(sphere: LocalSphere, tropicalDeg: number): boolean {
  return eclipticAltitudeDeg(sphere, tropicalDeg) >= 0;
}
