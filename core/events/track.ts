/** A track is a longitude as a function of time. Every search for an event follows one. */
import { makeSidereal } from '@/core/chart/cast';
import { type Ayanamsa, ayanamsaDeg } from '@/core/ephemeris/ayanamsa';
import type { Ephemeris, EphemerisBody } from '@/core/ephemeris/ephemeris';
import { instantAt, instantOfUt } from '@/core/time/instant';

export interface Track {
  at(jdUt: number): { longitude: number; speed: number };
  /** Short enough that no step holds two stations, or half a turn. */
  stepDays: number;
}

/** In Julian days of UT; the end is not included. */
export interface Span {
  fromJd: number;
  toJd: number;
}

/** The true node turns about every few days, so it has no events worth dating. */
export type Mover = Exclude<EphemerisBody, 'trueNode'>;

/** `passageDays` is longer than the body ever takes from first coming within 1° of a point to last leaving it. */
export const PACES: Record<Mover, { stepDays: number; passageDays: number }> = {
  sun: { stepDays: 8, passageDays: 3 },
  moon: { stepDays: 1.5, passageDays: 0.25 },
  mercury: { stepDays: 4, passageDays: 75 },
  venus: { stepDays: 8, passageDays: 120 },
  mars: { stepDays: 12, passageDays: 220 },
  jupiter: { stepDays: 20, passageDays: 330 },
  saturn: { stepDays: 30, passageDays: 380 },
  uranus: { stepDays: 40, passageDays: 800 },
  neptune: { stepDays: 40, passageDays: 1120 },
  pluto: { stepDays: 40, passageDays: 1850 },
  meanNode: { stepDays: 15, passageDays: 40 },
  chiron: { stepDays: 30, passageDays: 1500 },
  meanLilith: { stepDays: 15, passageDays: 20 },
  ceres: { stepDays: 15, passageDays: 300 },
  pallas: { stepDays: 10, passageDays: 330 },
  juno: { stepDays: 15, passageDays: 320 },
  vesta: { stepDays: 15, passageDays: 300 },
};

const SEARCHABLE: Span = {
  fromJd: instantOfUt({ date: '1798-12-03', time: '00:00:00' }).jdUt,
  toJd: instantOfUt({ date: '2401-01-30', time: '00:00:00' }).jdUt,
};

/** The span with a margin on each side, as far as the ephemeris reaches. */
export function widened({ fromJd, toJd }: Span, days: number): Span {
  return { fromJd: Math.max(SEARCHABLE.fromJd, fromJd - days), toJd: Math.min(SEARCHABLE.toJd, toJd + days) };
}

export function around(jdUt: number, days: number): Span {
  return widened({ fromJd: jdUt, toJd: jdUt }, days);
}

export function isWithin({ fromJd, toJd }: Span, jdUt: number): boolean {
  return jdUt >= fromJd && jdUt < toJd;
}

export function bodyTrack(ephemeris: Ephemeris, body: Mover, ayanamsa: Ayanamsa | null): Track {
  return {
    stepDays: PACES[body].stepDays,
    at(jdUt) {
      const instant = instantAt(jdUt);
      const sky = ephemeris.at(instant);
      const position = sky.position(body);
      if (ayanamsa) makeSidereal(position, ayanamsaDeg(ayanamsa, instant, sky.orientation), sky.orientation);
      return position;
    },
  };
}

/** How far the Moon is ahead of another body. */
export function moonAheadOf(ephemeris: Ephemeris, body: EphemerisBody): Track {
  return {
    stepDays: PACES.moon.stepDays,
    at(jdUt) {
      const sky = ephemeris.at(instantAt(jdUt));
      const moon = sky.position('moon');
      const other = sky.position(body);
      return { longitude: moon.longitude - other.longitude, speed: moon.speed - other.speed };
    },
  };
}

export function isMover(point: string): point is Mover {
  return point in PACES;
}
