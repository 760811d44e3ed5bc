/** Ingresses, stations and the Moon's quarters. */
import { type Sign, SIGN_STARTS_DEG, signOf } from '@/core/chart/zodiac';
import { sortedBy } from '@/core/collections';
import type { Ayanamsa } from '@/core/ephemeris/ayanamsa';
import type { Ephemeris } from '@/core/ephemeris/ephemeris';

import { findCrossings, isRetrograde, legsOf } from './crossings';
import { bodyTrack, moonAheadOf, type Mover, type Span } from './track';

export const QUARTERS = ['new-moon', 'first-quarter', 'full-moon', 'last-quarter'] as const;

export interface SkyEvent {
  jdUt: number;
  kind: 'ingress' | 'station-retrograde' | 'station-direct' | (typeof QUARTERS)[number];
  body: Mover;
  longitude: number;
  /** For an ingress, the sign entered. */
  sign: Sign;
}

export function findIngresses(
  ephemeris: Ephemeris,
  body: Mover,
  span: Span,
  ayanamsa: Ayanamsa | null,
): SkyEvent[] {
  return findCrossings(bodyTrack(ephemeris, body, ayanamsa), span, SIGN_STARTS_DEG).map(
    ({ jdUt, longitude, retrograde }) => ({
      jdUt,
      kind: 'ingress',
      body,
      longitude,
      sign: signOf(retrograde ? longitude - 30 : longitude),
    }),
  );
}

export function findSkyEvents(
  ephemeris: Ephemeris,
  bodies: readonly Mover[],
  span: Span,
  ayanamsa: Ayanamsa | null,
): SkyEvent[] {
  const event = (kind: SkyEvent['kind'], body: Mover, jdUt: number): SkyEvent => {
    const { longitude } = bodyTrack(ephemeris, body, ayanamsa).at(jdUt);
    return { jdUt, kind, body, longitude, sign: signOf(longitude) };
  };
  const stations = bodies.flatMap((body) =>
    legsOf(bodyTrack(ephemeris, body, ayanamsa), span)
      .filter((leg) => leg.to.isStation)
      .map((leg) => event(isRetrograde(leg) ? 'station-direct' : 'station-retrograde', body, leg.to.jdUt)),
  );
  const quarters = findCrossings(moonAheadOf(ephemeris, 'sun'), span, [0, 90, 180, 270]).map(
    ({ jdUt, longitude }) => event(QUARTERS[longitude / 90], 'moon', jdUt),
  );
  const ingresses = bodies.flatMap((body) => findIngresses(ephemeris, body, span, ayanamsa));
  return sortedBy([...ingresses, ...stations, ...quarters], ({ jdUt }) => jdUt);
}
