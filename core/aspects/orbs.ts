/** The aspects, and how far from exact each may be. */
import type { PointId } from '@/core/chart/points';

export const MAJOR_ASPECTS = ['conjunction', 'sextile', 'square', 'trine', 'opposition'] as const;
const MINOR_ASPECTS = [
  'semisextile',
  'semisquare',
  'quintile',
  'sesquiquadrate',
  'biquintile',
  'quincunx',
] as const;
export const ASPECT_TYPES = [...MAJOR_ASPECTS, ...MINOR_ASPECTS] as const;
export const ORB_SETS = ['broad', 'classic', 'custom'] as const;

export type MajorAspect = (typeof MAJOR_ASPECTS)[number];
export type AspectType = (typeof ASPECT_TYPES)[number];

export const ASPECT_ANGLES_DEG: Record<AspectType, number> = {
  conjunction: 0,
  semisextile: 30,
  semisquare: 45,
  sextile: 60,
  quintile: 72,
  square: 90,
  trine: 120,
  sesquiquadrate: 135,
  biquintile: 144,
  quincunx: 150,
  opposition: 180,
};

/** The minor aspects share one orb, one colour and one kind of line. */
export const ASPECT_FAMILIES = [...MAJOR_ASPECTS, 'minor'] as const;
export type AspectFamily = (typeof ASPECT_FAMILIES)[number];

export function familyOf(type: AspectType): AspectFamily {
  return MAJOR_ASPECTS.find((major) => major === type) ?? 'minor';
}

/** In degrees, for a pair with the Sun or the Moon in it and for any other. */
export type OrbTable = Record<AspectFamily, { luminary: number; other: number }>;

export const MAX_ORB_DEG = 15;

function orbTable(luminary: number, other: number): OrbTable {
  const major = { luminary, other };
  return {
    conjunction: major,
    sextile: major,
    square: major,
    trine: major,
    opposition: major,
    minor: { luminary: 2, other: 2 },
  };
}

export const BROAD_ORBS: OrbTable = orbTable(10, 8);
export const CLASSIC_ORBS: OrbTable = { ...orbTable(8, 6), sextile: { luminary: 4, other: 4 } };
/** For progressions and directions. */
export const ONE_DEGREE_ORBS: OrbTable = { ...orbTable(1, 1), minor: { luminary: 1, other: 1 } };

export interface AspectRules {
  types: readonly AspectType[];
  orbs: OrbTable;
  /** Whether the Ascendant and the Midheaven take part. */
  toAngles?: boolean;
}

export function allowedOrbDeg(orbs: OrbTable, type: AspectType, a: PointId, b: PointId): number {
  const hasLuminary = a === 'sun' || a === 'moon' || b === 'sun' || b === 'moon';
  return orbs[familyOf(type)][hasLuminary ? 'luminary' : 'other'];
}

/** How far ahead of a point the aspect falls: once for a conjunction or an opposition, otherwise on both sides. */
export function aspectOffsetsDeg(type: AspectType): number[] {
  const angleDeg = ASPECT_ANGLES_DEG[type];
  return angleDeg % 180 === 0 ? [angleDeg] : [angleDeg, 360 - angleDeg];
}
