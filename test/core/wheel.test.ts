import { aspectsWithin } from '@/core/aspects/aspects';
import { BROAD_ORBS, MAJOR_ASPECTS } from '@/core/aspects/orbs';
import { positionOf } from '@/core/chart/computedChart';
import { ALL_POINTS, ANGLES, DEFAULT_BODIES } from '@/core/chart/points';
import { groupBy } from '@/core/collections';
import { HOUSE_SYSTEMS } from '@/core/houses/houses';
import { houseArc, houseAt } from '@/core/houses/placement';
import { cellAt, layOutGrid } from '@/core/wheel/grid';
import { aspectEnds, layOutWheel } from '@/core/wheel/layout';
import { spreadRound } from '@/core/wheel/spread';
import { selectionAt } from '@/core/wheel/tapTargets';
import { underPoint, UNZOOMED, zoomHolding } from '@/core/wheel/zoom';

import { anyPlace, anyUt, degrees, fc } from '../support/arbitraries';
import { TEST_UT } from '../support/charts';
import { faultsOf, marksOf } from '../support/overlap';
import { arcsecondsApart, castAt } from '../support/reference';

const PHONE = 386;
const natal = castAt(TEST_UT);
const scene = {
  inner: natal,
  aspects: aspectsWithin(natal.positions, { types: MAJOR_ASPECTS, orbs: BROAD_ORBS }),
};

function inCircularOrder(labels, angle) {
  const names = [...labels].sort((a, b) => a[angle] - b[angle]).map(({ body }) => body);
  return [...names.slice(names.indexOf('sun')), ...names.slice(0, names.indexOf('sun'))].join();
}

test('5,000 charts and bi-wheels have no overlapping, clipped or misordered label', () => {
  const wheels = fc.record({
    ut: anyUt,
    outerUt: fc.option(anyUt, { freq: 2 }),
    place: fc.option(fc.noBias(anyPlace), { freq: 12 }),
    houseSystem: fc.constantFrom(...HOUSE_SYSTEMS),
    points: fc.constantFrom([...DEFAULT_BODIES, ...ANGLES], ALL_POINTS),
    size: fc.constantFrom(296, 316, 350, 356, PHONE, PHONE, 426, 560, 720),
  });
  fc.assert(
    fc.property(wheels, ({ ut, outerUt, place, size, ...options }) => {
      const layout = layOutWheel(
        { inner: castAt(ut, place, options), outer: outerUt ? castAt(outerUt, place, options) : undefined },
        size,
      );
      expect(faultsOf(layout)).toEqual([]);
      for (const ring of layout.rings) {
        expect(inCircularOrder(ring, 'drawnDeg')).toBe(inCircularOrder(ring, 'trueDeg'));
      }
    }),
    { numRuns: 5000 },
  );
});

test('where every house has room, every body is drawn in its own', () => {
  fc.assert(
    fc.property(anyUt, degrees(-60, 60), (ut, latitude) => {
      const inner = castAt(ut, { latitude, longitude: 0 });
      const {
        rings: [labels],
        originDeg,
      } = layOutWheel({ inner }, PHONE);
      const byHouse = [...groupBy(labels, ({ body }) => positionOf(inner, body).house)];
      // A 14 pt glyph, even corner to corner, takes under 8° of its ring.
      fc.pre(
        byHouse.every(([house, inside]) => 8 * inside.length <= houseArc(house, inner.houses.cusps).widthDeg),
      );
      for (const [house, inside] of byHouse) {
        for (const { drawnDeg } of inside)
          expect(houseAt((originDeg + drawnDeg) % 360, inner.houses.cusps)).toBe(house);
      }
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['wheel', undefined, 14, 10],
  ['bi-wheel', castAt('2027-01-01'), 12, 8],
])('a phone’s %s keeps its least sizes, even in a crowd', (_name, outer, glyph, figure) => {
  for (const size of [316, PHONE]) {
    const layout = layOutWheel({ inner: castAt('1962-02-05T00:10Z'), outer }, size);
    expect(layout.metrics.side).toBe(size);
    const sun = layout.rings[0].find(({ body }) => body === 'sun');
    expect(sun.marks.map(({ content }) => content)).toContain('aquarius');
    expect(
      Math.min(...layout.rings.flat().map(({ marks: [mark] }) => Math.max(mark.width, mark.height))),
    ).toBeGreaterThanOrEqual(glyph);
    expect(
      Math.min(...marksOf(layout).flatMap((mark) => (mark.kind === 'text' ? mark.size : []))),
    ).toBeGreaterThanOrEqual(figure);
  }
});

test('the Ascendant is at the left, the signs run anticlockwise, and a label has its figures', () => {
  const {
    houseDrawing,
    signMarks,
    rings: [labels],
  } = layOutWheel(scene, PHONE);
  const named = (name) => houseDrawing.rimMarks.find(({ content }) => content.trim() === name);
  expect(named('ASC').x).toBeLessThan(-180);
  expect(named('MC').y).toBeLessThan(-170);
  // Virgo rises, so Libra is just below the horizon and Leo just above.
  expect([signMarks[6], signMarks[4]].map(({ x, y }) => [Math.sign(x), Math.sign(y)])).toEqual([
    [-1, 1],
    [-1, -1],
  ]);
  expect(labels.find(({ body }) => body === 'sun').marks.map(({ content }) => content)).toEqual([
    'sun',
    '24°',
    'gemini',
    '05′',
  ]);
  expect(labels.find(({ body }) => body === 'saturn').marks.at(-1).content).toBe('R');
});

test('a crowd is centred on its true place, wherever on the circle it lies', () => {
  fc.assert(
    fc.property(degrees(0, 360), (centre) => {
      const drawn = spreadRound([-1, 0, 1].map((offset) => ({ trueDeg: centre + offset, halfWidthDeg: 5 })));
      [-10, 0, 10].forEach((offset, index) =>
        expect(arcsecondsApart(drawn[index], centre + offset)).toBeLessThan(10),
      );
    }),
  );
});

test('a tap finds the body, house, sign or aspect under it', () => {
  const layout = layOutWheel(scene, PHONE);
  const tap = (point) => selectionAt(point, layout, scene, scene.aspects);
  for (const { body, marks } of layout.rings.flat())
    expect(tap(marks[0])).toEqual({ kind: 'point', ring: 0, body });
  layout.houseDrawing.numberMarks.forEach((mark, index) =>
    expect(tap(mark)).toEqual({ kind: 'house', house: index + 1 }),
  );
  expect(tap(layout.signMarks[2])).toEqual({ kind: 'sign', sign: 'gemini' });
  const [from, to] = aspectEnds(
    scene.aspects.find(({ bodyA, bodyB }) => bodyA === 'moon' && bodyB === 'pluto'),
    scene,
    layout,
  );
  expect(tap({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 })).toEqual({
    kind: 'aspect',
    key: 'moon-pluto',
  });
  // The Moon's true place is within 4′ of the Descendant.
  expect(from.y / from.x).toBeCloseTo(0, 2);
  expect(tap({ x: 190, y: 190 })).toBeNull();
});

test('zooming keeps the touched point still, and the view on the wheel', () => {
  const point = fc.record({ x: degrees(-0.5, 0.5), y: degrees(-0.5, 0.5) });
  fc.assert(
    fc.property(point, point, degrees(1, 5), (touch, dragTo, scale) => {
      expect(underPoint(zoomHolding(underPoint(UNZOOMED, touch), touch, scale), touch).x).toBeCloseTo(
        touch.x,
        9,
      );
      const corner = underPoint(zoomHolding(touch, dragTo, scale), { x: 0.5, y: -0.5 });
      expect(Math.max(corner.x, -corner.y)).toBeLessThanOrEqual(0.5 + 1e-9);
    }),
  );
});

test('the grid of twelve bodies fits a phone with 10 pt orbs, and a larger one scrolls', () => {
  const grid = layOutGrid(scene.aspects, PHONE, [...DEFAULT_BODIES]);
  expect(grid.cells).toHaveLength(66);
  expect(grid.width).toBeCloseTo(PHONE);
  const filled = grid.cells.filter(({ aspect }) => aspect);
  expect(filled).toHaveLength(scene.aspects.length);
  for (const cell of filled) {
    const orb = cell.marks.at(-1);
    expect(orb.size).toBeGreaterThanOrEqual(10);
    expect([-1, 1].map((side) => cellAt(grid, { x: orb.x + (side * orb.width) / 2, y: orb.y }))).toEqual([
      cell,
      cell,
    ]);
  }
  expect(layOutGrid([], PHONE, [...ALL_POINTS]).width).toBeGreaterThan(700);
});
