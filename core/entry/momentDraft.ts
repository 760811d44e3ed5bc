/** A date, time, place and clock as they stand in a form. `readMoment` reads it and `momentEdits` changes it. */
import type { Moment } from '@/core/records/chart';
import type { PlaceSource } from '@/core/records/place';
import { shortTime } from '@/core/text/figures';
import { fromClockSeconds, toOldStyle } from '@/core/time/calendar';
import type { ZoneRef } from '@/core/zones/zoneLookup';

import { type ClockDraft, draftOfClock } from './clockDraft';
import { type CoordinateTexts, coordinateTexts } from './placeDraft';

/** A clock that the proposal no longer overwrites. */
export interface OwnClock extends ClockDraft {
  /** A personal place's clock gives way to the next place chosen. A flag set before any zone takes the proposed zone. */
  setBy: 'user' | 'place' | 'flag';
  /** Until the flag has been chosen, a question about it still needs an answer. */
  flagChosen: boolean;
}

export interface MomentDraft extends CoordinateTexts {
  dateText: string;
  oldStyle: boolean;
  timeText: string;
  timeKnown: boolean;
  placeName: string;
  /** The name that the coordinates came with, until the user sets or confirms them. */
  locatedAs: string;
  source: PlaceSource;
  /** The zone whose history is proposed: an atlas place's, or a guess that the user has accepted. */
  zone: ZoneRef | null;
  ownClock: OwnClock | null;
  /** Which of the proposal's clocks the user chose, when it asked. */
  answer: number | null;
}

export const BLANK_MOMENT: MomentDraft = {
  dateText: '',
  oldStyle: false,
  timeText: '',
  timeKnown: true,
  placeName: '',
  locatedAs: '',
  source: 'manual',
  latitudeText: '',
  longitudeText: '',
  zone: null,
  ownClock: null,
  answer: null,
};

/** A saved chart's zone and flag count as set by the user. */
export function draftOfMoment(moment: Moment): MomentDraft {
  return {
    dateText: moment.oldStyle ? toOldStyle(moment.localDate) : moment.localDate,
    oldStyle: moment.oldStyle,
    timeText: moment.timeKnown ? shortTime(moment.localTime) : '',
    timeKnown: moment.timeKnown,
    placeName: moment.placeName,
    locatedAs: moment.placeName,
    source: 'manual',
    ...coordinateTexts(moment),
    zone: moment.timezoneId ? { timezoneId: moment.timezoneId } : null,
    ownClock: { ...draftOfClock(moment), setBy: 'user', flagChosen: true },
    answer: null,
  };
}

/** For a moment that the app chose, such as a transit's: its clock follows the date and the place. */
export function followingDraft(moment: Moment): MomentDraft {
  const ownClock: OwnClock = { ...draftOfClock(moment), setBy: 'place', flagChosen: true };
  return { ...draftOfMoment(moment), ownClock: moment.timezoneId ? null : ownClock };
}

/** For a form that sets only a place: the zone is proposed for today's noon. */
export function placeOnlyDraft(nowUnixSeconds: number): MomentDraft {
  return { ...BLANK_MOMENT, dateText: fromClockSeconds(nowUnixSeconds).date, timeKnown: false };
}
