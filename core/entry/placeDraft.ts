/** A place as it stands in a form. */
import { type AtlasPlace, fullNameOf } from '@/core/atlas/place';
import type { Coordinates } from '@/core/math/globe';
import { parseCoordinates } from '@/core/parse/coordinates';
import type { PersonalPlace, PlaceSource } from '@/core/records/place';
import { formatDecimal } from '@/core/text/figures';
import { type Clock, plainClock } from '@/core/time/clock';
import type { ZoneRef } from '@/core/zones/zoneLookup';

export interface CoordinateTexts {
  latitudeText: string;
  longitudeText: string;
}

/** What the atlas, the personal atlas, GPS or the map hands to a form. */
export interface ChosenPlace extends Coordinates {
  name: string;
  source: PlaceSource;
  zone?: ZoneRef;
  /** A personal place's own typed zone. */
  clock?: Clock;
}

export function chosenFromAtlas(place: AtlasPlace): ChosenPlace {
  const { latitude, longitude, timezoneId, countryCode } = place;
  return { name: fullNameOf(place), latitude, longitude, source: 'atlas', zone: { timezoneId, countryCode } };
}

export function chosenFromPersonal(place: PersonalPlace): ChosenPlace {
  const { name, latitude, longitude, source, timezoneId } = place;
  const time = timezoneId ? { zone: { timezoneId } } : { clock: plainClock(place.tzOffsetAstro, place.dst) };
  return { name, latitude, longitude, source, ...time };
}

export function coordinateTexts({ latitude, longitude }: Coordinates): CoordinateTexts {
  return { latitudeText: formatDecimal(latitude), longitudeText: formatDecimal(longitude) };
}

/** Null until both can be read. */
export function coordinatesOf({ latitudeText, longitudeText }: CoordinateTexts): Coordinates | null {
  return parseCoordinates(latitudeText, longitudeText).value ?? null;
}
