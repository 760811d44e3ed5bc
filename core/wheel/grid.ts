/** The aspect grid as data: a triangle for one chart, a rectangle for two. */
import { type Aspect, aspectKey } from '@/core/aspects/aspects';
import { familyOf } from '@/core/aspects/orbs';
import type { PointId } from '@/core/chart/points';
import { clamp } from '@/core/math/numbers';
import { formatArc } from '@/core/text/figures';

import { type Box, column, type Mark, placed, type Point, row, symbolCell, textCell } from './marks';

export interface GridCell extends Point {
  aspect: Aspect | undefined;
  marks: Mark[];
}

export interface GridLayout extends Box {
  cellSide: number;
  /** Each with its top left corner. */
  cells: GridCell[];
  /** The headings, and then every cell's. */
  marks: Mark[];
  /** The strip of row headings, which stays put while a wide grid scrolls. */
  margin: { width: number; marks: Mark[] };
}

/** A cell of this side holds 10 pt figures. */
const PHONE_CELL = 33;
/** A phone cuts a row of these in half, which shows that there is more. */
const SCROLLING_CELL = 34.7;
const LARGEST_CELL = 60;
/** Up to this many columns are always fitted to the width; more keep their size, and scroll. */
const FITTED_COLUMNS = 12;
const HEADING_SHARE = 0.62;

function cellMarks({ type, orb, applying }: Aspect, centre: Point, side: number): Mark[] {
  const unit = side / PHONE_CELL;
  const phase =
    applying === null ? [] : [textCell(applying ? 'a' : 's', 11 * unit, applying ? 'figure' : 'minorFigure')];
  const top = row([symbolCell(type, 11.5 * unit, familyOf(type)), ...phase], 3 * unit);
  return placed(column([top, textCell(formatArc(orb), 10 * unit, 'figure')], 4 * unit), centre);
}

/** `rows` is given for two charts: the outer one's points. */
export function layOutGrid(
  aspects: Aspect[],
  width: number,
  points: PointId[],
  rows?: PointId[],
): GridLayout {
  const across = rows ? points : points.slice(0, -1);
  const down = rows ?? points.slice(1);
  const cellSide = clamp(
    width / (across.length + HEADING_SHARE),
    across.length > FITTED_COLUMNS ? SCROLLING_CELL : 0,
    LARGEST_CELL,
  );
  const heading = HEADING_SHARE * cellSide;
  const start = (index: number): number => heading + index * cellSide;
  const byKey = new Map(aspects.map((aspect) => [aspectKey(aspect), aspect]));

  const cells = down.flatMap((bodyB, rowIndex) =>
    across.slice(0, rows ? undefined : rowIndex + 1).map((bodyA, columnIndex) => {
      const aspect = byKey.get(aspectKey({ bodyA, bodyB }));
      const centre = { x: start(columnIndex + 0.5), y: start(rowIndex + 0.5) };
      return {
        x: start(columnIndex),
        y: start(rowIndex),
        aspect,
        marks: aspect ? cellMarks(aspect, centre, cellSide) : [],
      };
    }),
  );
  const glyph = 0.7 * heading;
  const rowHeadings = down.flatMap((body, i) =>
    placed(symbolCell(body, glyph, rows ? 'outerBody' : 'axis'), { x: heading / 2, y: start(i + 0.5) }),
  );
  const headings = [
    // In a triangle, each column's glyph stands on the diagonal.
    ...across.flatMap((body, i) =>
      placed(symbolCell(body, glyph, 'axis'), { x: start(i + 0.5), y: start(rows ? 0 : i) - heading / 2 }),
    ),
    ...rowHeadings,
  ];
  return {
    width: start(across.length),
    height: start(down.length),
    cellSide,
    cells,
    margin: { width: heading, marks: rowHeadings },
    marks: [...headings, ...cells.flatMap(({ marks }) => marks)],
  };
}

export function cellAt({ cells, cellSide }: GridLayout, { x, y }: Point): GridCell | undefined {
  return cells.find((cell) => x >= cell.x && x < cell.x + cellSide && y >= cell.y && y < cell.y + cellSide);
}
