/** One body's label: its glyph, then its figures, running in along a spoke. */
import type { Position } from '@/core/chart/computedChart';
import { elementOf, placeInSign } from '@/core/chart/zodiac';
import { cosDeg, DEG_PER_RAD } from '@/core/math/angles';
import { twoDigits } from '@/core/time/calendar';

import { onCircle } from './geometry';
import {
  type Cell,
  column,
  type Mark,
  OUTLINE_UNITS,
  placed,
  type Point,
  row,
  symbolCell,
  textCell,
  type Tone,
} from './marks';
import type { Metrics } from './metrics';

export interface LabelCells {
  /** Each stands upright. */
  upright: Cell[];
  /** In a crowd the figures turn to lie along the spoke, where they are no wider than the glyph. */
  turned: Cell | null;
}

export function labelCells(
  { body, longitude, retrograde }: Position,
  metrics: Metrics,
  tone: Tone,
  isTight: boolean,
): LabelCells {
  const { style, figure, gap } = metrics;
  const place = placeInSign(longitude, false);
  const isStack = style === 'stack';
  const degree = textCell(`${place.degrees}${isStack ? '°' : ''}`, figure, 'figure');
  const sign = symbolCell(place.sign, (isStack ? 1 : 0.9) * figure, elementOf(place.sign));
  // Where room is short the sign takes the degree mark's place, as in a printed ephemeris.
  const lead = isStack ? [degree, sign] : [row([degree, sign], gap / 2)];
  const rest = [
    ...(style === 'degree' ? [] : [textCell(`${twoDigits(place.minutes)}′`, figure, 'minorFigure')]),
    ...(retrograde ? [textCell('R', figure, 'retrograde')] : []),
  ];
  if (isTight)
    return {
      upright: [symbolCell(body, metrics.tightGlyph, tone)],
      turned: row([...lead, ...rest], gap / 2),
    };

  const isBlock = !isStack && rest.length > 0;
  const figures = isBlock ? [column([...lead, row(rest, 0)], 1.5 * gap)] : [...lead, ...rest];
  return { upright: [symbolCell(body, metrics.glyph, tone), ...figures], turned: null };
}

export interface LabelShape {
  /** The centre of each upright cell, then of the turned one. */
  radii: number[];
  /** The label lies wholly within a wedge of this half-width, whose middle is `leanDeg` ahead of the spoke. */
  halfWidthDeg: number;
  leanDeg: number;
}

/** Turned figures read from left to right on either side of the wheel. */
function turnAt(angleDeg: number): number {
  return cosDeg(angleDeg) >= 0 ? -angleDeg : 180 - angleDeg;
}

/** The greatest of some measure of a cell's ink, from how far each point lies along its spoke and across it. */
function most({ marks }: Cell, outward: Point, measure: (along: number, across: number) => number): number {
  let greatest = -Infinity;
  for (const mark of marks) {
    const scale = mark.size / OUTLINE_UNITS;
    for (const corner of mark.hull) {
      const x = mark.x + scale * corner.x;
      const y = mark.y + scale * corner.y;
      greatest = Math.max(greatest, measure(x * outward.x + y * outward.y, x * outward.y - y * outward.x));
    }
  }
  return greatest;
}

export function shapeLabel(
  { upright, turned }: LabelCells,
  angleDeg: number,
  outerRadius: number,
  gap: number,
): LabelShape {
  const outward = onCircle(1, angleDeg);
  const cos = Math.abs(outward.x);
  const sin = Math.abs(outward.y);
  const radii: number[] = [];
  let radius = outerRadius;
  let ahead = 0;
  let behind = 0;
  const add = (cell: Cell, step: number, direction: Point): void => {
    radius -= step;
    radii.push(radius);
    ahead = Math.max(
      ahead,
      most(cell, direction, (along, across) => across / (radius + along)),
    );
    behind = Math.max(
      behind,
      most(cell, direction, (along, across) => -across / (radius + along)),
    );
  };

  add(
    upright[0],
    most(upright[0], outward, (along) => along),
    outward,
  );
  upright.slice(1).forEach((cell, index) => {
    // Each cell clears the one before sideways or downward, whichever is nearer. Lines directly above each other need more air.
    const sideways = ((upright[index].width + cell.width) / 2 + 1.5 * gap * cos ** 4) / cos;
    const downward = ((upright[index].height + cell.height) / 2 + 3.5 * gap * sin ** 3) / sin;
    add(cell, Math.min(sideways, downward), outward);
  });
  if (turned)
    add(
      turned,
      most(upright[0], outward, (along) => -along) + 2 * gap + turned.width / 2,
      onCircle(1, angleDeg + turnAt(angleDeg)),
    );
  const [aheadDeg, behindDeg] = [ahead, behind].map((tangent) => Math.atan(tangent) * DEG_PER_RAD);
  return { radii, halfWidthDeg: (aheadDeg + behindDeg) / 2, leanDeg: (aheadDeg - behindDeg) / 2 };
}

export function labelMarks({ upright, turned }: LabelCells, { radii }: LabelShape, angleDeg: number): Mark[] {
  const marks = upright.flatMap((cell, index) => placed(cell, onCircle(radii[index], angleDeg)));
  return turned ? [...marks, ...placed(turned, onCircle(radii[1], angleDeg), turnAt(angleDeg))] : marks;
}
