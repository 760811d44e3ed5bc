/** Reads latitudes and longitudes: 51.5074, 51,5074, 51N30, 51°30′27″N, 0.1278 W. */
import type { Coordinates } from '@/core/math/globe';

import { numbersIn, type Parsed, refuse, sexagesimal, tidy } from './parsed';

export type Axis = keyof Coordinates;

/** The positive hemisphere, then the negative. */
const HEMISPHERES: Record<Axis, string> = { latitude: 'ns', longitude: 'ew' };
const LIMIT_DEG: Record<Axis, number> = { latitude: 90, longitude: 180 };

export function parseCoordinate(text: string, axis: Axis): Parsed<number> {
  const plain = tidy(text).replace(/^(\d+[nsew]\d\d)(\d\d)$/, '$1:$2');
  if (!plain) return refuse(`${axis}Empty`);
  const match = /^([+-]?)[\d.,°'": ]*([nsew]?)[\d.,°'": ]*$/.exec(plain);
  const size = match && !/[.,](?!\d)/.test(plain) ? sexagesimal(numbersIn(plain)) : null;
  if (!match || !size) return refuse(`${axis}Unreadable`);

  const [, sign, letter] = match;
  if (!HEMISPHERES[axis].includes(letter)) return refuse(`${axis}WrongLetter`);
  if (sign && letter) return refuse('signAndLetter');
  if (size.problem) return size;
  if (size.value > LIMIT_DEG[axis]) return refuse(`${axis}OutOfRange`);
  return { value: sign === '-' || letter === HEMISPHERES[axis][1] ? 0 - size.value : size.value };
}

export function parseCoordinates(latitudeText: string, longitudeText: string): Parsed<Coordinates> {
  const latitude = parseCoordinate(latitudeText, 'latitude');
  if (latitude.problem) return latitude;
  const longitude = parseCoordinate(longitudeText, 'longitude');
  return longitude.problem ? longitude : { value: { latitude: latitude.value, longitude: longitude.value } };
}

/** The same text in the other hemisphere, for keypads that have no minus key. */
export function flipHemisphere(text: string, axis: Axis): string {
  const [positive, negative] = HEMISPHERES[axis].toUpperCase();
  const letter = new RegExp(`[${positive}${negative}]`, 'i');
  if (letter.test(text))
    return text.replace(letter, (found) => (found.toUpperCase() === positive ? negative : positive));
  const unsigned = tidy(text).replace(/^[+-]/, '');
  return tidy(text).startsWith('-') ? unsigned : `-${unsigned}`;
}

const DECIMAL = String.raw`(-?\d+\.\d+)`;
/** A dropped pin's own place comes before the centre of the view. */
const IN_LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[@=:/]${DECIMAL}(?:,|%2C|/|~)[+ ]?${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const HALVES = [
  /^(.+);(.+)$/,
  /^(.+), (.+)$/,
  /^(\S+) (\S+)$/,
  /^([^,]*[^\d,][^,]*),([^,]+)$/,
  /^(\d.*[ns]) (.+[ew])$/,
  /^([ns].+) ([ew].+)$/,
];

/** `lat, lon` as map sites copy it, or a link that holds them. */
export function parseCoordinatePair(text: string): Parsed<Coordinates> {
  const isLink = /^\s*(https?|geo):/i.test(text);
  const plain = isLink ? text.slice(0, 2000) : tidy(text).replace(/^[([]|[)\]]$/g, '');
  const halves = (isLink ? IN_LINKS : HALVES).map((pattern) => pattern.exec(plain)).find(Boolean);
  return halves && /\d/.test(plain) ? parseCoordinates(halves[1], halves[2]) : refuse('pairUnreadable');
}
