/** The steps of a worksheet, and the slips that students make in them. */
import type { PointId } from '@/core/chart/points';
import { ARCSEC_PER_DEG } from '@/core/math/angles';

export const SLIPS = [
  'zoneSignReversed',
  'dstForgotten',
  'dstAdded',
  'dateNotChanged',
  'noonForMidnight',
  'accelerationLeftOut',
  'longitudeReversed',
  'retrogradeAdded',
] as const;
export type Slip = (typeof SLIPS)[number];

/** A time of day and a signed duration are in seconds, a date in days since 1970, a position and an arc in degrees. */
export type FigureKind = 'time' | 'duration' | 'date' | 'position' | 'arc' | 'fraction';
export type Section = 'greenwich' | 'sidereal' | 'angles' | 'bodies' | 'zodiac';

const STEP_KINDS = {
  clockTime: ['greenwich', 'time'],
  saving: ['greenwich', 'duration'],
  standardTime: ['greenwich', 'time'],
  zone: ['greenwich', 'duration'],
  universalTime: ['greenwich', 'time'],
  greenwichDate: ['greenwich', 'date'],
  midnightSidereal: ['sidereal', 'time'],
  interval: ['sidereal', 'duration'],
  acceleration: ['sidereal', 'duration'],
  greenwichSidereal: ['sidereal', 'time'],
  longitudeTime: ['sidereal', 'duration'],
  localSidereal: ['sidereal', 'time'],
  southernSidereal: ['angles', 'time'],
  tableMidheaven: ['angles', 'position'],
  tableAscendant: ['angles', 'position'],
  midheaven: ['angles', 'position'],
  turnedMidheaven: ['angles', 'position'],
  ascendant: ['angles', 'position'],
  dayFraction: ['bodies', 'fraction'],
  midnightBefore: ['bodies', 'position'],
  midnightAfter: ['bodies', 'position'],
  dailyMotion: ['bodies', 'arc'],
  travelled: ['bodies', 'arc'],
  interpolated: ['bodies', 'position'],
  exact: ['bodies', 'position'],
  ayanamsa: ['zodiac', 'arc'],
  siderealPlace: ['zodiac', 'position'],
} as const satisfies Record<string, [Section, FigureKind]>;
export type StepName = keyof typeof STEP_KINDS;

export interface Step {
  id: string;
  name: StepName;
  point?: PointId;
  section: Section;
  kind: FigureKind;
  value: number;
  /** A student is given it, works it out, or only compares with it afterwards. */
  role: 'given' | 'worked' | 'comparison';
}

export function worked(name: StepName, value: number, point?: PointId): Step {
  const [section, kind] = STEP_KINDS[name];
  return { id: point ? `${name}.${point}` : name, name, point, section, kind, value, role: 'worked' };
}

export function given(name: StepName, value: number): Step {
  return { ...worked(name, value), role: 'given' };
}

export function toArcsecond(angleDeg: number): number {
  return Math.round(angleDeg * ARCSEC_PER_DEG) / ARCSEC_PER_DEG;
}
