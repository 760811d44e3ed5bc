import { cosDeg, sinDeg } from './angles';

/** In degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEG = (EARTH_RADIUS_KM * Math.PI) / 180;

/** Along a great circle, by the haversine formula. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    sinDeg((b.latitude - a.latitude) / 2) ** 2 +
    cosDeg(a.latitude) * cosDeg(b.latitude) * sinDeg((b.longitude - a.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
