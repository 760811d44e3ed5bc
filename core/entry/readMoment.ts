/** Reads a draft: what each field says, what the zone table proposes, and the moment if all of it holds. */
import type { Coordinates } from '@/core/math/globe';
import { parseCoordinate } from '@/core/parse/coordinates';
import { parseDate } from '@/core/parse/date';
import { parsePlaceName } from '@/core/parse/details';
import type { Parsed } from '@/core/parse/parsed';
import { parseTime } from '@/core/parse/time';
import { type Moment, NOON } from '@/core/records/chart';
import { foldWords } from '@/core/text/fold';
import type { DateTime } from '@/core/time/calendar';
import { type Clock, standardOffsetSeconds, unixSecondsAt, utcOffsetSeconds } from '@/core/time/clock';
import type { ZoneGuess, ZoneLookup, ZoneProposal } from '@/core/zones/zoneLookup';

import { BLANK_CLOCK, type ClockDraft, clockOfDraft, draftOfClock } from './clockDraft';
import type { MomentDraft, OwnClock } from './momentDraft';
import { coordinatesOf } from './placeDraft';

export interface MomentReading {
  date: Parsed<string>;
  time: Parsed<string>;
  placeName: Parsed<string>;
  latitude: Parsed<number>;
  longitude: Parsed<number>;
  /** The place has a new name but its old coordinates, which the user has to confirm or replace. */
  isRenamed: boolean;
  /** What the zone controls show. */
  shownClock: ClockDraft;
  clock: Parsed<Clock>;
  /** For the draft's zone, or else the first of the guess. */
  proposal: ZoneProposal | null;
  /** From bare coordinates. It fills nothing until the user accepts it. */
  guess: ZoneGuess | null;
  /** The proposal's question has to be answered before the moment is known. */
  awaitsAnswer: boolean;
  /** How the user's own clock differs from the proposal, if it does. */
  disagreement: 'sign' | 'dstTwice' | 'offset' | null;
  unixSeconds: number | null;
  moment: Moment | null;
}

function advice(
  { zone }: MomentDraft,
  zones: ZoneLookup,
  place: Coordinates | null,
  local: DateTime | null,
): Pick<MomentReading, 'proposal' | 'guess'> {
  if (!place || !local) return { proposal: null, guess: null };
  if (zone) return { proposal: zones.proposalFor({ ...place, ...zone }, local), guess: null };
  const guess = zones.offsetFor(place.latitude, place.longitude, local);
  return { proposal: guess?.proposals[0] ?? null, guess };
}

function disagreementWith(proposals: ZoneProposal[], own: Clock): MomentReading['disagreement'] {
  const clocks = proposals.flatMap((proposal) => proposal.clocks);
  if (clocks.length === 0 || clocks.some((clock) => utcOffsetSeconds(clock) === utcOffsetSeconds(own)))
    return null;
  if (clocks[0].dst && standardOffsetSeconds(own) === utcOffsetSeconds(clocks[0])) return 'dstTwice';
  return own.tzOffsetAstro !== 0 && own.tzOffsetAstro === -clocks[0].tzOffsetAstro ? 'sign' : 'offset';
}

function namesAnotherPlace({ placeName, locatedAs }: MomentDraft): boolean {
  return placeName.trim() !== '' && !foldWords(placeName).includes(foldWords(locatedAs.split(',')[0]));
}

function currentClock(own: OwnClock | null, followed: ClockDraft | null): ClockDraft {
  if (own?.setBy !== 'flag' || !followed) return own ?? followed ?? BLANK_CLOCK;
  return { ...followed, dst: own.dst, dstCorrectionSeconds: own.dst ? followed.dstCorrectionSeconds : 0 };
}

export function readMoment(draft: MomentDraft, zones: ZoneLookup): MomentReading {
  const { ownClock, zone, answer, oldStyle, timeKnown } = draft;
  const date = parseDate(draft.dateText, { calendar: oldStyle ? 'julian' : 'gregorian' });
  const time: Parsed<string> = timeKnown ? parseTime(draft.timeText) : { value: NOON };
  const placeName = parsePlaceName(draft.placeName);
  const place = coordinatesOf(draft);

  const { proposal, guess } = advice(
    draft,
    zones,
    place,
    date.problem ? null : { date: date.value, time: time.value ?? NOON },
  );
  const followed = zone && proposal ? draftOfClock(proposal.clocks[answer ?? 0] ?? proposal.clocks[0]) : null;
  const awaitsAnswer =
    Boolean(proposal?.question) && (ownClock ? !ownClock.flagChosen : followed !== null && answer === null);
  const current = currentClock(ownClock, followed);
  const shownClock = awaitsAnswer ? { ...current, dst: null, dstCorrectionSeconds: 0 } : current;
  const clock = clockOfDraft(shownClock);
  const proposals = guess?.proposals ?? (proposal ? [proposal] : []);

  const reading: MomentReading = {
    date,
    time,
    placeName,
    latitude: parseCoordinate(draft.latitudeText, 'latitude'),
    longitude: parseCoordinate(draft.longitudeText, 'longitude'),
    isRenamed: namesAnotherPlace(draft),
    shownClock,
    clock,
    proposal,
    guess,
    awaitsAnswer,
    disagreement: ownClock && clock.value ? disagreementWith(proposals, clock.value) : null,
    unixSeconds: null,
    moment: null,
  };
  if (date.problem || time.problem || clock.problem || awaitsAnswer) return reading;

  const unixSeconds = unixSecondsAt({ date: date.value, time: time.value }, clock.value);
  if (!place || placeName.problem || reading.isRenamed) return { ...reading, unixSeconds };
  const when = { localDate: date.value, localTime: time.value, timeKnown, oldStyle, ...clock.value };
  return {
    ...reading,
    unixSeconds,
    moment: { ...when, ...place, placeName: placeName.value, timezoneId: zone?.timezoneId },
  };
}
