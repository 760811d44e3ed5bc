/** A place in the personal atlas. With a `timezoneId` it proposes the offset for each date; without, it gives its own. */
import * as z from 'zod/mini';

import { LIMITS, type Stamp, storedFields, text } from './fields';

export const placeSchema = z.object({
  ...storedFields,
  name: text(1, LIMITS.placeName),
  source: z.enum(['atlas', 'gps', 'map', 'manual']),
});

export type PersonalPlace = z.infer<typeof placeSchema>;
export type PlaceSource = PersonalPlace['source'];
export type PlaceContent = Omit<PersonalPlace, keyof Stamp>;

/** Where the sky is watched from. Its clock follows `timezoneId`, or without one stays at the offsets given. */
export const siteSchema = z.object({
  placeName: text(0, LIMITS.placeName),
  latitude: storedFields.latitude,
  longitude: storedFields.longitude,
  timezoneId: storedFields.timezoneId,
  standardSeconds: z.int(),
  savingSeconds: z.int(),
});

export type Site = z.infer<typeof siteSchema>;
