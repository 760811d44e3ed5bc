/** An imported record's clock. A stated offset is always kept; the zone table fills a gap, or notes a doubt. */
import type { Coordinates } from '@/core/math/globe';
import type { DateTime } from '@/core/time/calendar';
import {
  type Clock,
  clockFromOffsets,
  localMeanOffsetSeconds,
  standardOffsetSeconds,
  utcOffsetSeconds,
} from '@/core/time/clock';
import type { ZoneLookup, ZoneProposal, ZoneRef } from '@/core/zones/zoneLookup';

import type { StatedOffset } from './records';

export type ClockNote =
  /** `isGuess`: from coordinates that are near another zone, or far from any place. */
  | { kind: 'offsetChosen'; proposal: ZoneProposal; isGuess: boolean }
  | { kind: 'offsetDiffers'; proposal: ZoneProposal };

export interface ResolvedClock {
  clock: Clock;
  timezoneId: string | undefined;
  notes: ClockNote[];
}

/** A longitude rounded to the minute of arc moves its mean time by up to this. */
const LONGITUDE_ROUNDING_SECONDS = 2;
/** An offset rounded to the minute is not worth a doubt. */
const OFFSET_ROUNDING_SECONDS = 60;

function statedClock(
  stated: StatedOffset,
  longitude: number,
  proposal: ZoneProposal | undefined,
): Clock | undefined {
  if (stated.kind === 'saving')
    return proposal && clockFromOffsets(standardOffsetSeconds(proposal.clocks[0]), stated.seconds);
  if (stated.kind === 'total')
    return clockFromOffsets(stated.seconds - (stated.savingSeconds ?? 0), stated.savingSeconds);
  const own = localMeanOffsetSeconds(longitude, stated.nearSeconds);
  const { nearSeconds = own, isExact } = stated;
  return clockFromOffsets(
    isExact && Math.abs(nearSeconds - own) <= LONGITUDE_ROUNDING_SECONDS ? nearSeconds : own,
  );
}

/** Null when the record states no offset and the table has none. */
export function resolveClock(
  stated: StatedOffset | undefined,
  { latitude, longitude, zone }: Coordinates & { zone?: ZoneRef },
  local: DateTime,
  zones: ZoneLookup,
): ResolvedClock | null {
  const named = zone && zones.proposalFor({ latitude, longitude, ...zone }, local);
  const guess = named ? null : zones.offsetFor(latitude, longitude, local);
  const proposals = named ? [named] : (guess?.proposals ?? []);
  const [proposal] = proposals;

  const isGuess = proposals.length > 1 || Boolean(guess?.remoteKm);

  if (!stated) {
    if (!proposal) return null;
    return {
      clock: proposal.clocks[0],
      timezoneId: proposal.timezoneId,
      notes: [{ kind: 'offsetChosen', proposal, isGuess }],
    };
  }

  const clock = statedClock(stated, longitude, proposal);
  if (!clock) return null;
  const gapTo = (other: Clock): number => Math.abs(utcOffsetSeconds(other) - utcOffsetSeconds(clock));
  const agreeing = proposals.find(({ clocks }) =>
    clocks.some((other) => gapTo(other) < OFFSET_ROUNDING_SECONDS),
  );
  // A total says nothing of DST, but where the table has the same total it knows how that divides.
  const isUndivided = stated.kind === 'total' && stated.savingSeconds === undefined;
  const divided = isUndivided ? agreeing?.clocks.find((other) => gapTo(other) === 0) : undefined;
  const chosen: ClockNote[] =
    stated.kind === 'saving'
      ? [{ kind: 'offsetChosen', proposal: { ...proposal, clocks: [clock], question: null }, isGuess }]
      : [];
  return {
    clock: divided ?? clock,
    timezoneId: (agreeing ?? named)?.timezoneId,
    notes: proposal && !agreeing ? [{ kind: 'offsetDiffers', proposal }] : chosen,
  };
}
