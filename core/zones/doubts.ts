/** Where the zone table is not to be trusted. Before 1970 it records only each zone's own city. */
import { distanceKm } from '@/core/math/globe';
import { type CalendarDate, SECONDS_PER_HOUR } from '@/core/time/calendar';
import { type Clock, clockFromOffsets, savingSeconds, standardOffsetSeconds } from '@/core/time/clock';

import type { KeptTime } from './history';
import type { ZoneData } from './tableFormat';
import type { ZonedPlace, ZoneDoubt, ZoneQuestion } from './zoneLookup';

export const NEAR_KM = 25;

export interface ZoneCase {
  zone: ZoneData;
  place: ZonedPlace;
  date: CalendarDate;
  kept: KeptTime;
}

function countryOf({ zone, place }: ZoneCase): string {
  return place.countryCode ?? zone.city?.countryCode ?? '';
}

function isAwayFromCity(zoneCase: ZoneCase): boolean {
  const { city } = zoneCase.zone;
  return !city || city.countryCode !== countryOf(zoneCase) || distanceKm(city, zoneCase.place) > NEAR_KM;
}

export function doubtsAbout(zoneCase: ZoneCase): ZoneDoubt[] {
  const { zone, place, date, kept } = zoneCase;
  if (kept.isLocalMean) return ['localMeanTime'];

  const country = countryOf(zoneCase);
  const wasNationwide = date.year >= 1950 && country !== 'IN' && zone.coveredCountries.includes(country);
  const doubts: ZoneDoubt[] = [];
  if (standardOffsetSeconds(kept.clock) % 900 !== 0) doubts.push('legalMeanTime');
  if (date.year < 1970 && !wasNationwide && isAwayFromCity(zoneCase)) doubts.push('otherCity');
  if (place.timezoneId === 'Asia/Urumqi') doubts.push('xinjiang');
  return doubts;
}

/** From the first American DST in 1918 to the Uniform Time Act, but for the nationwide war time. */
function wasLocalChoiceInUs({ year, month }: CalendarDate): boolean {
  const isWarTime = year >= 1942 && (year < 1945 || (year === 1945 && month <= 9));
  return year >= 1918 && year < 1967 && month >= 4 && month <= 10 && !isWarTime;
}

/** A question that only the user can answer, with the clock that the table does not give. */
export function questionAbout(zoneCase: ZoneCase): { question: ZoneQuestion; otherClock: Clock } | null {
  const { date, kept } = zoneCase;
  if (kept.isLocalMean || !isAwayFromCity(zoneCase)) return null;

  const withSaving = (seconds: number): Clock => clockFromOffsets(standardOffsetSeconds(kept.clock), seconds);
  if (countryOf(zoneCase) === 'US' && wasLocalChoiceInUs(date)) {
    return { question: 'localDst', otherClock: withSaving(kept.clock.dst ? 0 : SECONDS_PER_HOUR) };
  }
  if (
    countryOf(zoneCase) === 'DE' &&
    date.year === 1945 &&
    savingSeconds(kept.clock) === 2 * SECONDS_PER_HOUR
  ) {
    return { question: 'sovietZone', otherClock: withSaving(SECONDS_PER_HOUR) };
  }
  return null;
}
