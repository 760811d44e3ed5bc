/** The signs, and longitudes read as a sign and a place in it. */
import { ARCSEC_PER_DEG, normalizeDeg } from '@/core/math/angles';

export const SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
] as const;
export const ELEMENTS = ['fire', 'earth', 'air', 'water'] as const;
export const MODALITIES = ['cardinal', 'fixed', 'mutable'] as const;
export const POLARITIES = ['positive', 'negative'] as const;
export const ZODIAC_MODES = ['tropical-geocentric', 'sidereal'] as const;

export type Sign = (typeof SIGNS)[number];
export type Element = (typeof ELEMENTS)[number];
export type Modality = (typeof MODALITIES)[number];
export type Polarity = (typeof POLARITIES)[number];
export type ZodiacMode = (typeof ZODIAC_MODES)[number];

export function signOf(longitude: number): Sign {
  return SIGNS[Math.floor(normalizeDeg(longitude) / 30)];
}

export function signStartDeg(sign: Sign): number {
  return 30 * SIGNS.indexOf(sign);
}

export const SIGN_STARTS_DEG = SIGNS.map(signStartDeg);

export function elementOf(sign: Sign): Element {
  return ELEMENTS[SIGNS.indexOf(sign) % 4];
}

export function modalityOf(sign: Sign): Modality {
  return MODALITIES[SIGNS.indexOf(sign) % 3];
}

export function polarityOf(sign: Sign): Polarity {
  return POLARITIES[SIGNS.indexOf(sign) % 2];
}

export interface Sexagesimal {
  degrees: number;
  minutes: number;
  seconds: number;
}

/** The size of an angle, rounded to the last unit shown. */
export function toSexagesimal(angleDeg: number, withSeconds: boolean): Sexagesimal {
  const unit = withSeconds ? 1 : 60;
  const arcsec = Math.round((Math.abs(angleDeg) * ARCSEC_PER_DEG) / unit) * unit;
  return { degrees: Math.floor(arcsec / 3600), minutes: Math.floor(arcsec / 60) % 60, seconds: arcsec % 60 };
}

/** Rounds to the last unit shown, but never carries into the next degree: 29°59′44″ is 29°59′. */
export function placeInSign(longitude: number, withSeconds: boolean): Sexagesimal & { sign: Sign } {
  const withinDeg = normalizeDeg(longitude) % 30;
  const rounded = toSexagesimal(withinDeg, withSeconds);
  const degrees = Math.floor(withinDeg);
  const place = rounded.degrees > degrees ? { degrees, minutes: 59, seconds: withSeconds ? 59 : 0 } : rounded;
  return { ...place, sign: signOf(longitude) };
}
