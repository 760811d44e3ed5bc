/** Makes up births to practise on, at real places and with the clocks that those places really kept. */
import { seededRandom } from '@/core/math/random';
import { type Moment, unixSecondsOfMoment } from '@/core/records/chart';
import type { Site } from '@/core/records/place';
import { fromClockSeconds, SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@/core/time/calendar';
import { momentAtSite } from '@/core/zones/site';
import type { ZoneLookup } from '@/core/zones/zoneLookup';

export const EXERCISE_KINDS = ['easy', 'dst', 'midnight', 'southern'] as const;
export type ExerciseKind = (typeof EXERCISE_KINDS)[number];

function site(
  placeName: string,
  latitude: number,
  longitude: number,
  timezoneId: string,
  hoursEast: number,
): Site {
  return {
    placeName,
    latitude,
    longitude,
    timezoneId,
    standardSeconds: hoursEast * SECONDS_PER_HOUR,
    savingSeconds: 0,
  };
}

/** Coordinates are in whole minutes, as an exam gives them. */
const SITES = [
  site('New York', 40.7, -74, 'America/New_York', -5),
  site('Chicago', 41.85, -87.65, 'America/Chicago', -6),
  site('Los Angeles', 34.05, -118.25, 'America/Los_Angeles', -8),
  site('Toronto', 43.7, -79.4, 'America/Toronto', -5),
  site('Paris', 48.85, 2.35, 'Europe/Paris', 1),
  site('Rome', 41.9, 12.5, 'Europe/Rome', 1),
  site('Madrid', 40.4, -3.7, 'Europe/Madrid', 1),
  site('Cairo', 30.05, 31.25, 'Africa/Cairo', 2),
  site('Kolkata', 22.55, 88.35, 'Asia/Kolkata', 5.5),
  site('Tokyo', 35.7, 139.7, 'Asia/Tokyo', 9),
  site('Sydney', -33.85, 151.2, 'Australia/Sydney', 10),
  site('Auckland', -36.85, 174.75, 'Pacific/Auckland', 12),
  site('Johannesburg', -26.2, 28.05, 'Africa/Johannesburg', 2),
  site('São Paulo', -23.55, -46.65, 'America/Sao_Paulo', -3),
  site('Santiago', -33.45, -70.65, 'America/Santiago', -4),
];

/** From 1970, since when the zone table is reliable. */
const SPAN_MINUTES = (50 * 365 * SECONDS_PER_DAY) / 60;
const MOST_DRAWS = 1000;

/** Each kind but the easy one has its own difficulty, and neither of the others. */
function suits(kind: ExerciseKind, birth: Moment): boolean {
  const changesDate = fromClockSeconds(unixSecondsOfMoment(birth)).date !== birth.localDate;
  return (
    birth.tzCorrectionSeconds === 0 &&
    birth.dst === (kind === 'dst') &&
    changesDate === (kind === 'midnight') &&
    birth.latitude < 0 === (kind === 'southern')
  );
}

/** The same seed gives the same birth. */
export function makeExercise(zones: ZoneLookup, kind: ExerciseKind, seed: number): Moment {
  const random = seededRandom(seed);
  for (let draw = 0; draw < MOST_DRAWS; draw++) {
    const birth = momentAtSite(
      zones,
      SITES[Math.floor(random() * SITES.length)],
      60 * Math.floor(random() * SPAN_MINUTES),
    );
    if (suits(kind, birth)) return birth;
  }
  throw new Error('The zone table has no birth for this kind of exercise.');
}
