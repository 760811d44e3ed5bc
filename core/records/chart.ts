/** A saved chart. Its rules are declared here once, for the form, the database, imports and backups. */
import * as z from 'zod/mini';

import { ZODIAC_MODES } from '@/core/chart/zodiac';
import { HOUSE_SYSTEMS } from '@/core/houses/houses';
import {
  dateExists,
  type DateTime,
  fromIsoDate,
  isAcceptedYear,
  SECONDS_PER_DAY,
} from '@/core/time/calendar';
import { unixSecondsAt } from '@/core/time/clock';

import { LIMITS, storedFields, text } from './fields';

export const RODDEN_RATINGS = ['AA', 'A', 'B', 'C', 'DD', 'X', 'XX'] as const;
export type RoddenRating = (typeof RODDEN_RATINGS)[number];

/** A chart with no birth time is cast for this local time. */
export const NOON = '12:00:00';

function isAcceptedDate(value: string): boolean {
  const date = fromIsoDate(value);
  return dateExists(date) && isAcceptedYear(date.year);
}

const correction = z.int().check(z.gte(-2 * SECONDS_PER_DAY), z.lte(2 * SECONDS_PER_DAY));

export const chartSchema = z.object({
  ...storedFields,
  name: text(1, LIMITS.name),
  /** Always Gregorian. */
  localDate: z.string().check(z.regex(/^\d{4}-\d\d-\d\d$/), z.refine(isAcceptedDate)),
  localTime: z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/)),
  timeKnown: z.boolean(),
  /** The date was given in the Julian calendar, and is shown in both. */
  oldStyle: z.boolean(),
  tzCorrectionSeconds: correction,
  dstCorrectionSeconds: correction,
  placeName: text(0, LIMITS.placeName),
  houseSystem: z.enum(HOUSE_SYSTEMS),
  zodiacMode: z.enum(ZODIAC_MODES),
  notes: text(0, LIMITS.notes),
  tags: z.array(text(1, LIMITS.tag)).check(z.maxLength(LIMITS.tagCount)),
  rating: z.optional(z.enum(RODDEN_RATINGS)),
});

export type Chart = z.infer<typeof chartSchema>;

/** How a chart is viewed. Changing these is not an edit. */
export type ChartView = Pick<Chart, 'houseSystem' | 'zodiacMode'>;
export type ChartDetails = Pick<Chart, 'name' | 'notes' | 'tags' | 'rating'>;
/** When and where: all that casting needs. */
export type Moment = Omit<Chart, keyof ChartView | keyof ChartDetails | 'id' | 'createdAt' | 'updatedAt'>;
/** What a user types or imports. */
export type ChartContent = Moment & ChartDetails;

function localTimeOf({ localDate, localTime }: Pick<Moment, 'localDate' | 'localTime'>): DateTime {
  return { date: localDate, time: localTime };
}

/** From the record's own fields, so that a newer zone table never moves it. */
export function unixSecondsOfMoment(moment: Moment): number {
  return unixSecondsAt(localTimeOf(moment), moment);
}
