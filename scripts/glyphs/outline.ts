/** Filled outlines, with y upward as in a font. */
import { type Font, openSync } from 'fontkit';

import { sortedBy, uniqueBy } from '@/core/collections';
import { cosDeg, sinDeg } from '@/core/math/angles';
import { range } from '@/core/math/numbers';

export type Point = [x: number, y: number];

export interface Command {
  letter: 'M' | 'L' | 'Q' | 'C' | 'Z';
  points: Point[];
}

export type Outline = Command[];

const LETTERS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
} as const;

export function openFont(file: string): Font {
  return openSync(require.resolve(file)) as Font;
}

export function mapPoints(outline: Outline, move: (point: Point) => Point): Outline {
  return outline.map(({ letter, points }) => ({ letter, points: points.map(move) }));
}

export function shifted(outline: Outline, dx: number, dy: number): Outline {
  return mapPoints(outline, ([x, y]) => [x + dx, y + dy]);
}

/** Text set from the origin, with an em of 100. */
export function typeset(font: Font, text: string): { outline: Outline; advance: number } {
  const scale = 100 / font.unitsPerEm;
  let advance = 0;
  const outline = font.glyphsForString(text).flatMap((glyph) => {
    if (glyph.id === 0) throw new Error(`${font.fullName} lacks a character of "${text}".`);
    const start = advance;
    advance += glyph.advanceWidth * scale;
    return glyph.path.commands.map(({ command, args }) => ({
      letter: LETTERS[command],
      points: args.flatMap((x, i): Point[] =>
        i % 2 === 0 ? [[start + x * scale, args[i + 1] * scale]] : [],
      ),
    }));
  });
  return { outline, advance };
}

/** Points along the outline itself. A curve's control point lies off it, so the curve's middle is taken. */
function inkOf(outline: Outline): Point[] {
  return outline.flatMap(({ letter, points }, index) => {
    if (letter !== 'Q') return points;
    const [start] = outline[index - 1].points.slice(-1);
    const [control, end] = points;
    return [[0, 1].map((axis) => (start[axis] + 2 * control[axis] + end[axis]) / 4) as Point, end];
  });
}

/** Centred on the origin, with its longer side of this length. */
export function fitted(outline: Outline, side: number): { outline: Outline; width: number; height: number } {
  const [[left, right], [bottom, top]] = [0, 1].map((axis) => {
    const values = inkOf(outline).map((point) => point[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
  const scale = side / Math.max(right - left, top - bottom);
  return {
    outline: mapPoints(outline, ([x, y]) => [
      (x - (left + right) / 2) * scale,
      (y - (bottom + top) / 2) * scale,
    ]),
    width: Math.ceil((right - left) * scale - 1e-6),
    height: Math.ceil((top - bottom) * scale - 1e-6),
  };
}

/** A polygon that runs clockwise is filled; one inside it that runs the other way is a hole. */
export function polygon(...corners: Point[]): Outline {
  return [
    ...corners.map((corner, i): Command => ({ letter: i === 0 ? 'M' : 'L', points: [corner] })),
    { letter: 'Z', points: [] },
  ];
}

/** A disc, or with `turn` −1 a hole, in eight quadratic arcs. */
export function disc(radius: number, turn: 1 | -1 = 1): Outline {
  const at = (eighths: number, reach: number): Point => [
    reach * Math.cos((eighths * Math.PI) / 4),
    -turn * reach * Math.sin((eighths * Math.PI) / 4),
  ];
  const arcs = Array.from({ length: 8 }, (_, i): Command => ({
    letter: 'Q',
    points: [at(i + 0.5, radius / Math.cos(Math.PI / 8)), at(i + 1, radius)],
  }));
  return [{ letter: 'M', points: [at(0, radius)] }, ...arcs, { letter: 'Z', points: [] }];
}

/** SVG path data in relative commands that end where they began, so that outlines can be moved and chained. */
export function toPathData(outline: Outline): string {
  let pen: Point = [0, 0];
  let start = pen;
  const tenths = mapPoints([...outline, { letter: 'M', points: [[0, 0]] }], ([x, y]) => [
    Math.round(x * 10),
    Math.round(y * 10),
  ]);
  const commands = tenths.map(({ letter, points }) => {
    const numbers = points.flatMap(([x, y]) => [(x - pen[0]) / 10, (y - pen[1]) / 10]);
    pen = points.at(-1) ?? start;
    if (letter === 'M') start = pen;
    return letter.toLowerCase() + numbers.join(' ');
  });
  return commands.join('').replaceAll(' -', '-');
}

/** The outermost point in each of 24 directions, in order round the outline. */
export function hullOf(outline: Outline): Point[] {
  const points = inkOf(outline);
  const extremes = range(24).map((step): Point => {
    const [x, y] = sortedBy(
      points,
      (point) => point[0] * cosDeg(15 * step) + point[1] * sinDeg(15 * step),
    )[0];
    return [Math.round(x), Math.round(y)];
  });
  return uniqueBy(extremes, String);
}
