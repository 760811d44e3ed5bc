/** The changes that a form can make to a moment's draft. Each gives the new draft. */
import type { Clock } from '@/core/time/clock';
import type { ZoneProposal } from '@/core/zones/zoneLookup';

import { type ClockDraft, draftOfClock } from './clockDraft';
import type { MomentDraft, OwnClock } from './momentDraft';
import { type ChosenPlace, type CoordinateTexts, coordinateTexts } from './placeDraft';

type When = Pick<MomentDraft, 'dateText' | 'oldStyle' | 'timeText' | 'timeKnown'>;

/** An answer holds only for the date and time that it was given for. */
export function withWhen(draft: MomentDraft, change: Partial<When>): MomentDraft {
  return { ...draft, ...change, answer: null };
}

function usersClock({ ownClock }: MomentDraft): OwnClock | null {
  return ownClock?.setBy === 'user' && ownClock.zoneText !== '' ? ownClock : null;
}

/** Typed coordinates may lie in another zone, so the zone has to be confirmed again. */
export function withCoordinates(draft: MomentDraft, change: Partial<CoordinateTexts>): MomentDraft {
  return { ...draft, ...change, source: 'manual', zone: null, answer: null };
}

export function withPlace(draft: MomentDraft, place: ChosenPlace): MomentDraft {
  return {
    ...draft,
    ...coordinateTexts(place),
    placeName: place.name,
    source: place.source,
    zone: place.zone ?? null,
    ownClock: place.clock
      ? { ...draftOfClock(place.clock), setBy: 'place', flagChosen: true }
      : usersClock(draft),
    answer: null,
  };
}

function withOwnClock(draft: MomentDraft, clock: ClockDraft, choosesFlag: boolean): MomentDraft {
  const flagChosen = choosesFlag || (draft.ownClock?.flagChosen ?? draft.answer !== null);
  return { ...draft, ownClock: { ...clock, dst: clock.dst === true, setBy: 'user', flagChosen } };
}

/** Editing or flipping the zone clears the correction. */
export function withZoneText(draft: MomentDraft, shown: ClockDraft, zoneText: string): MomentDraft {
  return withOwnClock(
    draft,
    { zoneText, dst: shown.dst, zoneCorrectionSeconds: 0, dstCorrectionSeconds: 0 },
    false,
  );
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
