/** Rules that charts and personal places share. */
import * as z from 'zod/mini';

import { MAX_ZONE_HOURS } from '@/core/time/clock';

/** In characters, but for the count of tags. */
export const LIMITS = { name: 60, placeName: 200, notes: 20_000, tag: 40, tagCount: 30 };

export function characterCount(value: string): number {
  return Array.from(value).length;
}

export function fitsIn(value: string, most: number): boolean {
  return value.length <= most || characterCount(value) <= most;
}

/** The text, cut with an ellipsis if it has more characters than that. */
export function shortened(value: string, most: number): string {
  return fitsIn(value, most)
    ? value
    : `${Array.from(value)
        .slice(0, most - 1)
        .join('')}…`;
}

export function text(least: number, most: number): z.ZodMiniString<string> {
  return z.string().check(
    z.minLength(least),
    z.refine((value) => fitsIn(value, most)),
  );
}

function within(limit: number): z.ZodMiniNumber<number> {
  return z.number().check(z.gte(-limit), z.lte(limit));
}

export const storedFields = {
  id: text(1, 100),
  latitude: within(90),
  longitude: within(180),
  tzOffsetAstro: within(MAX_ZONE_HOURS).check(z.multipleOf(0.25)),
  dst: z.boolean(),
  timezoneId: z.optional(text(1, 100)),
  /** Milliseconds since 1970. */
  createdAt: z.number(),
  updatedAt: z.number(),
};

export interface Stamp {
  id: string;
  createdAt: number;
  updatedAt: number;
}
