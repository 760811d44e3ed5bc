/** Turns a raw record into a chart, taking what it lacks from the atlas and the zone table, and saying so. */
import { type AtlasPlace, fullNameOf, type PlaceMatches } from '@/core/atlas/place';
import { type Coordinates, distanceKm } from '@/core/math/globe';
import { parseCoordinates } from '@/core/parse/coordinates';
import { type DateOrder, parseDate } from '@/core/parse/date';
import { parseName, parseNotes, parsePlaceName, parseTags } from '@/core/parse/details';
import { type Parsed, type Problem, refuse } from '@/core/parse/parsed';
import { parseTime } from '@/core/parse/time';
import { type ChartContent, NOON, RODDEN_RATINGS, unixSecondsOfMoment } from '@/core/records/chart';
import { unixSecondsOf } from '@/core/time/instant';
import type { ZoneLookup, ZoneRef } from '@/core/zones/zoneLookup';

import type { CellDoubt, LineProblem, RawRecord } from './records';
import { type ClockNote, resolveClock } from './resolveClock';

/** What the app chose, or doubts, for the user to see before anything is stored. */
export type ImportNote =
  | ClockNote
  | { kind: 'place'; chosen: AtlasPlace; matches: PlaceMatches; isSettled: boolean }
  | { kind: 'julianDay'; aheadSeconds: number }
  | CellDoubt;

export interface ImportedChart {
  line: number;
  content: ChartContent;
  notes: ImportNote[];
}

export interface ImportContext {
  zones: ZoneLookup;
  dateOrder?: DateOrder;
  /** By place text, for the records that have no coordinates. */
  matches: Map<string, PlaceMatches>;
  /** By line: the place that the user picked from a name's matches. */
  choices: Map<number, AtlasPlace>;
}

const JULIAN_DAY_SLACK_SECONDS = 60;
/** London and the City of London are one birthplace. */
const SAME_TOWN_KM = 5;
/** What Windows-1252 makes of the bytes that follow a character's first in UTF-8. */
const FOLLOWER = '[\\u0080-\\u00bf€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
/** The replacement character, or UTF-8 read as Windows-1252. */
const GARBLED = new RegExp(`\\ufffd|[ÂÃÄÅÎÐ]${FOLLOWER}|â€|[ã-é]${FOLLOWER}{2}[ã-é]`);

/** Whether a note needs the user's eye, rather than only saying what was looked up. */
export function isDoubt(note: ImportNote): boolean {
  if (note.kind === 'place') return !note.isSettled;
  if (note.kind !== 'offsetChosen') return true;
  const { question, skipped, doubts } = note.proposal;
  return note.isGuess || skipped || question !== null || doubts.length > 0;
}

export function needsAtlas(record: RawRecord): boolean {
  return !record.latitude && !record.longitude;
}

interface Located extends Coordinates {
  zone?: ZoneRef;
  notes: ImportNote[];
}

function locate(record: RawRecord, { matches, choices }: ImportContext): Parsed<Located> {
  if (needsAtlas(record)) {
    const found = matches.get(record.place);
    const chosen = choices.get(record.line) ?? found?.places[0];
    if (!found || !chosen) return refuse(record.place ? 'placeNotFound' : 'placeMissing');
    const { latitude, longitude, timezoneId, countryCode } = chosen;
    const isSettled =
      choices.has(record.line) ||
      (!found.loose && found.places.every((other) => distanceKm(other, chosen) < SAME_TOWN_KM));
    return {
      value: {
        latitude,
        longitude,
        zone: { timezoneId, countryCode },
        notes: [{ kind: 'place', chosen, matches: found, isSettled }],
      },
    };
  }
  const typed = parseCoordinates(record.latitude, record.longitude);
  const zone = record.timezoneId ? { timezoneId: record.timezoneId } : undefined;
  return typed.problem ? typed : { value: { ...typed.value, zone, notes: [] } };
}

export function resolveRecord(record: RawRecord, context: ImportContext): ImportedChart | LineProblem {
  const { line, oldStyle = false } = record;
  const fault = (problem: Problem, text?: string): LineProblem => ({ line, problem, text });

  if (GARBLED.test(record.name + record.place))
    return fault({ code: 'textGarbled' }, `${record.name}, ${record.place}`);
  const name = parseName(record.name);
  if (name.problem) return fault(name.problem, record.name);
  const date = parseDate(record.date, {
    order: context.dateOrder,
    calendar: oldStyle ? 'julian' : 'gregorian',
  });
  if (date.problem) return fault(date.problem, record.date);
  const time = parseTime(record.time || NOON);
  if (time.problem) return fault(time.problem, record.time);
  const picked = context.choices.get(line);
  const placeName = parsePlaceName(picked ? fullNameOf(picked) : record.place);
  if (placeName.problem) return fault(placeName.problem, record.place);
  const remarks = parseNotes(record.notes ?? '');
  if (remarks.problem) return fault(remarks.problem);
  const tags = parseTags(record.tags ?? '');
  if (tags.problem) return fault(tags.problem, record.tags);
  const place = locate(record, context);
  if (place.problem)
    return fault(place.problem, needsAtlas(record) ? record.place : `${record.latitude} ${record.longitude}`);
  const kept = resolveClock(
    record.offset,
    place.value,
    { date: date.value, time: time.value },
    context.zones,
  );
  if (!kept) return fault({ code: 'offsetUnknown' });

  const content: ChartContent = {
    name: name.value,
    localDate: date.value,
    localTime: time.value,
    timeKnown: record.time !== '',
    oldStyle,
    ...kept.clock,
    timezoneId: kept.timezoneId,
    placeName: placeName.value,
    latitude: place.value.latitude,
    longitude: place.value.longitude,
    notes: remarks.value,
    tags: tags.value,
    rating: RODDEN_RATINGS.find((rating) => rating === record.rating?.trim().toUpperCase()),
  };
  const notes = [...(record.doubts ?? []), ...place.value.notes, ...kept.notes];
  if (record.rating && !content.rating) notes.push({ kind: 'rating', text: record.rating });
  if (record.julianDay && content.timeKnown) {
    const aheadSeconds = unixSecondsOf({ jdUt: record.julianDay }) - unixSecondsOfMoment(content);
    if (Math.abs(aheadSeconds) > JULIAN_DAY_SLACK_SECONDS) notes.push({ kind: 'julianDay', aheadSeconds });
  }
  return { line, content, notes };
}
