/** The midpoint composite of two charts, cast with the same options. */
import { type ChartFrame, type ComputedChart, findPosition, placeInChart } from '@/core/chart/computedChart';
import { isAngle } from '@/core/chart/points';
import { computeHouses, type Houses, wholeSignCusps } from '@/core/houses/houses';
import { areInOrder, houseDirection } from '@/core/houses/placement';
import { midpointDeg, normalizeDeg, oppositeDeg, separationDeg } from '@/core/math/angles';
import { instantAt } from '@/core/time/instant';

/** Inside the polar circles cusps can run backwards or out of order, and then have no usable midpoints. */
function canBeCombined(a: Houses, b: Houses): boolean {
  const runsForward = ({ cusps }: Houses): boolean => houseDirection(cusps) > 0 && areInOrder(cusps);
  return a.systemUsed === b.systemUsed && runsForward(a) && runsForward(b);
}

/** The Midheaven takes its nearer midpoint; every other cusp takes whichever midpoint keeps it in order. */
function compositeHouses(a: Houses, b: Houses): Houses {
  const midheaven = midpointDeg(a.midheaven, b.midheaven);
  const meanArcDeg = (arcOf: (houses: Houses) => number): number =>
    (normalizeDeg(arcOf(a)) + normalizeDeg(arcOf(b))) / 2;
  const ascendant = normalizeDeg(midheaven + meanArcDeg((houses) => houses.ascendant - houses.midheaven));
  const nearFirst = midpointDeg(a.cusps[0], b.cusps[0]);
  const first = separationDeg(nearFirst, ascendant) <= 90 ? nearFirst : oppositeDeg(nearFirst);
  const cusps =
    a.systemUsed === 'whole-sign'
      ? wholeSignCusps(ascendant)
      : a.cusps.map((_, index) =>
          normalizeDeg(first + meanArcDeg((houses) => houses.cusps[index] - houses.cusps[0])),
        );
  return { ...a, midheaven, ascendant, vertex: midpointDeg(a.vertex, b.vertex), cusps };
}

/** Where either chart's cusps cannot be combined, Porphyry stands in for both. */
function combinedHouses(a: ComputedChart, b: ComputedChart): Houses | null {
  if (!a.houses || !b.houses || !a.sphere || !b.sphere) return null;
  if (canBeCombined(a.houses, b.houses)) return compositeHouses(a.houses, b.houses);
  const porphyry = compositeHouses(
    computeHouses(a.sphere, 'porphyry', a.ayanamsaDeg),
    computeHouses(b.sphere, 'porphyry', b.ayanamsaDeg),
  );
  return { ...porphyry, systemAsked: a.houses.systemAsked };
}

export function compositeChart(a: ComputedChart, b: ComputedChart): ComputedChart {
  const frame: ChartFrame = {
    instant: instantAt((a.instant.jdUt + b.instant.jdUt) / 2),
    orientation: a.orientation,
    ayanamsa: a.ayanamsa,
    ayanamsaDeg: (a.ayanamsaDeg + b.ayanamsaDeg) / 2,
    houses: combinedHouses(a, b),
    sphere: null,
  };
  const positions = a.positions.flatMap(({ body, longitude, latitude }) => {
    const other = findPosition(b, body);
    if (!other) return [];
    const midway =
      isAngle(body) && frame.houses ? frame.houses[body] : midpointDeg(longitude, other.longitude);
    return placeInChart(frame, body, {
      longitude: midway,
      latitude: (latitude + other.latitude) / 2,
      speed: 0,
    });
  });
  return { ...frame, positions, chironOmitted: a.chironOmitted || b.chironOmitted };
}
