/** The changes that a form can make to a moment's draft. Each gives the new draft. */
import { isAtlasName } from '@/core/atlas/place';
import { distanceKm } from '@/core/math/globe';
import { isInternetOffset, parseUtcOffset } from '@/core/parse/offset';
import { type Clock, utcOffsetSeconds } from '@/core/time/clock';
import { NEAR_KM } from '@/core/zones/doubts';
import type { ZoneProposal } from '@/core/zones/zoneLookup';

import { type ClockDraft, draftOfClock } from './clockDraft';
import type { MomentDraft, OwnClock } from './momentDraft';
import { type ChosenPlace, coordinatesOf, type CoordinateTexts, coordinateTexts } from './placeDraft';

type When = Pick<MomentDraft, 'dateText' | 'oldStyle' | 'timeText' | 'timeKnown'>;

/** An answer holds only for the date that it was given for. */
export function withWhen(draft: MomentDraft, change: Partial<When>): MomentDraft {
  const isSameDate = !('dateText' in change || 'oldStyle' in change);
  return { ...draft, ...change, answer: isSameDate ? draft.answer : null };
}

function usersClock({ ownClock }: MomentDraft): OwnClock | null {
  return ownClock?.setBy === 'flag' || (ownClock?.setBy === 'user' && ownClock.zoneText !== '')
    ? ownClock
    : null;
}

/** Typed coordinates may lie in another zone, so the zone has to be confirmed again. */
export function withCoordinates(draft: MomentDraft, change: Partial<CoordinateTexts>): MomentDraft {
  return { ...draft, ...change, locatedAs: '', source: 'manual', zone: null, answer: null };
}

/** A point from GPS or the map keeps a name of the user's own, unless that belongs to somewhere else. */
function nameFor(place: ChosenPlace, draft: MomentDraft): string {
  const { placeName, locatedAs } = draft;
  const former = coordinatesOf(draft);
  const isElsewhere = placeName === locatedAs && former !== null && distanceKm(former, place) > NEAR_KM;
  const isPoint = !place.zone && !place.clock;
  return isPoint && placeName.trim() && !isAtlasName(placeName) && !isElsewhere ? placeName : place.name;
}

export function withPlace(draft: MomentDraft, place: ChosenPlace): MomentDraft {
  return {
    ...draft,
    ...coordinateTexts(place),
    placeName: nameFor(place, draft),
    locatedAs: place.source === 'atlas' ? place.name : '',
    source: place.source,
    zone: place.zone ?? null,
    ownClock: place.clock
      ? { ...draftOfClock(place.clock), setBy: 'place', flagChosen: true }
      : usersClock(draft),
    answer: null,
  };
}

function isFlagChosen({ ownClock, answer }: MomentDraft): boolean {
  return ownClock?.flagChosen ?? answer !== null;
}

function withOwnClock(draft: MomentDraft, clock: ClockDraft, choosesFlag: boolean): MomentDraft {
  const flagChosen = choosesFlag || isFlagChosen(draft);
  const setBy = choosesFlag && clock.zoneText === '' ? 'flag' : 'user';
  return { ...draft, ownClock: { ...clock, dst: clock.dst === true, setBy, flagChosen } };
}

/**
 * Editing or flipping the zone clears the correction. An internet offset that already holds the proposed
 * DST, as UTC−4 does for a New York summer, clears a flag that the user never chose.
 */
export function withZoneText(
  draft: MomentDraft,
  shown: ClockDraft,
  zoneText: string,
  proposed?: Clock,
): MomentDraft {
  const holdsDst =
    proposed && isInternetOffset(zoneText) && parseUtcOffset(zoneText).value === utcOffsetSeconds(proposed);
  const dst = holdsDst && !isFlagChosen(draft) ? false : shown.dst;
  return withOwnClock(draft, { zoneText, dst, zoneCorrectionSeconds: 0, dstCorrectionSeconds: 0 }, false);
}

/** Unticking DST drops DST's share of the correction. */
export function withDst(draft: MomentDraft, shown: ClockDraft, dst: boolean): MomentDraft {
  return withOwnClock(draft, { ...shown, dst, dstCorrectionSeconds: 0 }, true);
}

/** For local mean time or an exact offset. */
export function withClock(draft: MomentDraft, clock: Clock): MomentDraft {
  return withOwnClock(draft, draftOfClock(clock), true);
}

/** From now on the clock follows this zone again. */
export function withProposal(draft: MomentDraft, { timezoneId, countryCode }: ZoneProposal): MomentDraft {
  return { ...draft, zone: { timezoneId, countryCode }, ownClock: null, answer: null };
}

/** Where the question is only about DST, a zone that the user typed stays. */
export function withAnswer(draft: MomentDraft, proposal: ZoneProposal, answer: number): MomentDraft {
  const [first, second] = proposal.clocks.map(draftOfClock);
  const { dst, dstCorrectionSeconds } = proposal.clocks[answer];
  const isAboutDst =
    first.zoneText === second.zoneText && first.zoneCorrectionSeconds === second.zoneCorrectionSeconds;
  return draft.ownClock && isAboutDst
    ? withOwnClock(draft, { ...draft.ownClock, dst, dstCorrectionSeconds }, true)
    : { ...withProposal(draft, proposal), answer };
}
