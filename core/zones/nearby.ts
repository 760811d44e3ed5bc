/** The zones of the atlas places around a point. */
import { sortedBy } from '@/core/collections';
import { cosDeg } from '@/core/math/angles';
import { type Coordinates, distanceKm, KM_PER_DEG } from '@/core/math/globe';
import { range } from '@/core/math/numbers';

import { type CellGroup, cellOf, decodePoint, POINT_CHARACTERS, type ZoneTableData } from './tableFormat';

export interface NearbyZone {
  timezoneId: string;
  countryCode: string;
  /** To the zone's nearest place. */
  distanceKm: number;
}

function cornersWithin({ latitude, longitude }: Coordinates, radiusKm: number): Coordinates[] {
  const reachDeg = radiusKm / KM_PER_DEG;
  const widthDeg = Math.min(180, reachDeg / cosDeg(Math.min(89.9, Math.abs(latitude) + reachDeg)));
  const corners: Coordinates[] = [];
  for (let south = Math.floor(latitude - reachDeg); south <= latitude + reachDeg; south++) {
    for (let west = Math.floor(longitude - widthDeg); west <= longitude + widthDeg; west++) {
      corners.push({ latitude: south, longitude: west });
    }
  }
  return corners;
}

const decoded = new WeakMap<CellGroup, Coordinates[]>();

function pointsOf(group: CellGroup, corner: Coordinates): Coordinates[] {
  const text = group[2];
  const points =
    decoded.get(group) ??
    range(text.length / POINT_CHARACTERS).map((i) =>
      decodePoint(text.slice(i * POINT_CHARACTERS, (i + 1) * POINT_CHARACTERS), corner),
    );
  decoded.set(group, points);
  return points;
}

/** Nearest first. */
export function zonesWithin(
  cells: ZoneTableData['cells'],
  centre: Coordinates,
  radiusKm: number,
): NearbyZone[] {
  const nearest = new Map<string, NearbyZone>();
  for (const corner of cornersWithin(centre, radiusKm)) {
    for (const group of cells[cellOf(corner)] ?? []) {
      const [timezoneId, countryCode] = group;
      let leastKm = nearest.get(timezoneId)?.distanceKm ?? radiusKm;
      for (const point of pointsOf(group, corner)) {
        if (Math.abs(point.latitude - centre.latitude) * KM_PER_DEG > leastKm) continue;
        const km = distanceKm(centre, point);
        if (km > leastKm) continue;
        leastKm = km;
        nearest.set(timezoneId, { timezoneId, countryCode, distanceKm: km });
      }
    }
  }
  return sortedBy([...nearest.values()], (zone) => zone.distanceKm);
}
