/** The houses on the wheel: cusp lines, their degrees round the rim, and the house numbers. */
import { elementOf, placeInSign } from '@/core/chart/zodiac';
import { HOUSE_NUMBERS, type Houses } from '@/core/houses/houses';
import { houseArc } from '@/core/houses/placement';
import { DEG_PER_RAD, oppositeDeg, separationDeg, sinDeg } from '@/core/math/angles';
import { twoDigits } from '@/core/time/calendar';

import type { BodyLabel, WheelFrame } from './bodyRing';
import { onCircle, spokePath } from './geometry';
import { type Cell, type Mark, placed, row, symbolCell, textCell } from './marks';
import { type Band, type Metrics, middleOf } from './metrics';
import { spreadRound } from './spread';

export interface HouseDrawing {
  cuspPath: string;
  axisPath: string;
  rimMarks: Mark[];
  /** Houses 1 to 12. */
  numberMarks: Mark[];
}

interface Spoke {
  longitude: number;
  axis: string | null;
}

/** The four angles, and every cusp that is not one of them. */
function spokesOf({ ascendant, midheaven, cusps }: Houses): Spoke[] {
  const axes = [
    { axis: 'ASC', longitude: ascendant },
    { axis: 'IC', longitude: oppositeDeg(midheaven) },
    { axis: 'DSC', longitude: oppositeDeg(ascendant) },
    { axis: 'MC', longitude: midheaven },
  ];
  const others = cusps.filter((cusp) => axes.every(({ longitude }) => separationDeg(cusp, longitude) > 1e-6));
  return [...axes, ...others.map((longitude) => ({ longitude, axis: null }))];
}

function rimCell({ longitude, axis }: Spoke, { figure, gap }: Metrics): Cell {
  const { degrees, minutes, sign } = placeInSign(longitude, false);
  const tone = axis ? 'axis' : 'minorFigure';
  const cells = [
    textCell(`${degrees}°`, figure, tone),
    symbolCell(sign, 0.9 * figure, elementOf(sign)),
    textCell(`${twoDigits(minutes)}′`, figure, tone),
  ];
  return row(axis ? [textCell(`${axis} `, figure, tone), ...cells] : cells, 1.2 * gap);
}

/** Each label curves with the rim, and in the lower half it is turned so as not to stand on its head. */
function rimMarks(spokes: Spoke[], { metrics, originDeg }: WheelFrame): Mark[] {
  const radius = middleOf(metrics.rim);
  const degPerPoint = DEG_PER_RAD / radius;
  const cells = spokes.map((spoke) => rimCell(spoke, metrics));
  const anglesDeg = spreadRound(
    spokes.map(({ longitude }, i) => ({
      trueDeg: longitude - originDeg,
      halfWidthDeg: (cells[i].width / 2 + 3 * metrics.gap) * degPerPoint,
    })),
  );
  return cells.flatMap(({ marks }, i) => {
    const direction = sinDeg(anglesDeg[i]) > 0.1 ? 1 : -1;
    return marks.map((mark) => {
      const angleDeg = anglesDeg[i] + direction * mark.x * degPerPoint;
      return { ...mark, ...onCircle(radius, angleDeg), turnDeg: 90 * direction - angleDeg };
    });
  });
}

function numberMarks({ cusps }: Houses, { metrics, originDeg }: WheelFrame): Mark[] {
  const radius = middleOf(metrics.numbers);
  const cells = HOUSE_NUMBERS.map((house) => textCell(String(house), metrics.figure, 'minorFigure'));
  const anglesDeg = spreadRound(
    cells.map(({ width, height }, index) => {
      const { startDeg, widthDeg } = houseArc(index + 1, cusps);
      return {
        trueDeg: startDeg + widthDeg / 2 - originDeg,
        halfWidthDeg: Math.asin((Math.hypot(width, height) + metrics.gap) / 2 / radius) * DEG_PER_RAD,
      };
    }),
  );
  return cells.flatMap((cell, index) => placed(cell, onCircle(radius, anglesDeg[index])));
}

/** A line is broken, but for a stub at each end, where it would run through a label or a sign's glyph. */
function linePathOf(
  { longitude, axis }: Spoke,
  { metrics, originDeg }: WheelFrame,
  labels: BodyLabel[],
  numbers: Mark[],
): string {
  const angleDeg = longitude - originDeg;
  const across = ({ outer, inner }: Band, isBlocked: boolean, stub: number): string =>
    isBlocked
      ? spokePath(angleDeg, outer, outer - stub) + spokePath(angleDeg, inner + metrics.gap, inner)
      : spokePath(angleDeg, outer, inner);
  const rings = metrics.rings.map((band, ring) => {
    const isBlocked = labels.some(
      (label) => label.ring === ring && separationDeg(label.drawnDeg, angleDeg) < 0.75 * label.halfWidthDeg,
    );
    return across(band, isBlocked, metrics.leader);
  });
  const meetsSignGlyph = Math.abs((longitude % 30) - 15) < 3.5;
  const { x, y } = onCircle(middleOf(metrics.numbers), angleDeg);
  const meetsNumber = numbers.some(
    (mark) => Math.hypot(mark.x - x, mark.y - y) < Math.max(mark.width, mark.height) / 2 + metrics.gap,
  );
  return (
    across(metrics.zodiac, !axis || meetsSignGlyph, 2.5 * metrics.scale) +
    rings.join('') +
    across(metrics.numbers, meetsNumber, metrics.gap)
  );
}

export function layOutHouses(houses: Houses, frame: WheelFrame, labels: BodyLabel[]): HouseDrawing {
  const spokes = spokesOf(houses);
  const numbers = numberMarks(houses, frame);
  const pathOf = (some: Spoke[]): string =>
    some.map((spoke) => linePathOf(spoke, frame, labels, numbers)).join('');
  return {
    cuspPath: pathOf(spokes.filter(({ axis }) => !axis)),
    axisPath: pathOf(spokes.filter(({ axis }) => axis)),
    rimMarks: rimMarks(spokes, frame),
    numberMarks: numbers,
  };
}
