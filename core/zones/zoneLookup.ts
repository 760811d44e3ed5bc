/** What the app asks about time zones. `tableLookup` answers from the bundled table; nothing is asked online. */
import type { Coordinates } from '@/core/math/globe';
import type { DateTime } from '@/core/time/calendar';
import type { Clock } from '@/core/time/clock';

export interface ZoneRef {
  timezoneId: string;
  /** The place's own country; that of the zone's city if not given. */
  countryCode?: string;
}

export type ZonedPlace = Coordinates & ZoneRef;

/** Why a historic offset is uncertain. */
export type ZoneDoubt = 'localMeanTime' | 'legalMeanTime' | 'otherCity' | 'xinjiang';

/** Why the table cannot settle between two clocks. */
export type ZoneQuestion = 'repeated' | 'localDst' | 'sovietZone';

export interface ZoneProposal extends ZoneRef {
  /** The table's own reading; with a question, the other answer follows it. */
  clocks: Clock[];
  question: ZoneQuestion | null;
  /** The clocks jumped over this time, which is read with the offset from before the jump. */
  skipped: boolean;
  doubts: ZoneDoubt[];
}

export interface ZoneGuess {
  /** The nearest place's zone, then any other within 25 km whose clocks differed. */
  proposals: ZoneProposal[];
  /** How far the nearest place is, when none lies within 25 km. */
  remoteKm: number | null;
}

export interface ZoneLookup {
  /** From bare coordinates; without a time, today's standard offset. Null on the open sea. */
  offsetFor(latitude: number, longitude: number, local?: DateTime): ZoneGuess | null;
  /** Null for a zone that the table does not have. */
  proposalFor(place: ZonedPlace, local?: DateTime): ZoneProposal | null;
  clockAt(place: ZonedPlace, unixSeconds: number): Clock | null;
}

/** With no table, nothing is proposed and the user is asked. */
export const NO_ZONES: ZoneLookup = { offsetFor: () => null, proposalFor: () => null, clockAt: () => null };
