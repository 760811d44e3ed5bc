import { unique } from '@/core/collections';

export interface AtlasPlace {
  /** The GeoNames id. */
  id: number;
  name: string;
  asciiName: string;
  admin1: string;
  /** Given only where the region has several places of this name. */
  county: string | null;
  country: string;
  countryCode: string;
  latitude: number;
  longitude: number;
  timezoneId: string;
  population: number;
}

/** The places that a whole name, such as "Paris, TX", can mean: the likeliest first. */
export interface PlaceMatches {
  places: AtlasPlace[];
  /** Part of the text named no region that has such a place, and was set aside. */
  loose: boolean;
}

export function regionOf({ county, admin1, country }: AtlasPlace): string {
  return unique([county, admin1, country].filter(Boolean)).join(', ');
}

/** The name that a chart stores: "London, England, GB". */
export function fullNameOf({ name, admin1, countryCode }: AtlasPlace): string {
  return unique([name, admin1, countryCode].filter(Boolean)).join(', ');
}

/** Whether a name ends as `fullNameOf` ends it, in a country code. */
export function isAtlasName(name: string): boolean {
  return /, [A-Z]{2}$/.test(name);
}
