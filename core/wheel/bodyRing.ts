/** Lays out one ring of bodies, each inside its own house wherever that has room. */
import type { Position } from '@/core/chart/computedChart';
import type { PointId } from '@/core/chart/points';
import { signOf, signStartDeg } from '@/core/chart/zodiac';
import { groupBy } from '@/core/collections';
import type { Houses } from '@/core/houses/houses';
import { type Arc, houseArc, houseAt } from '@/core/houses/placement';
import { normalizeDeg, separationDeg, signedArcDeg } from '@/core/math/angles';
import { clamp, range, sum } from '@/core/math/numbers';

import { type LabelCells, labelCells, labelMarks, type LabelShape, shapeLabel } from './bodyLabel';
import { linePath, onCircle, spokePath } from './geometry';
import type { Mark } from './marks';
import type { Metrics } from './metrics';
import { type Spreadable, spreadRound } from './spread';

export interface BodyLabel {
  body: PointId;
  ring: number;
  trueDeg: number;
  drawnDeg: number;
  halfWidthDeg: number;
  marks: Mark[];
  tickPath: string;
  leaderPath: string;
}

export interface WheelFrame {
  metrics: Metrics;
  houses: Houses | null;
  /** The longitude that lies at the left. */
  originDeg: number;
}

/** A label being placed, with the half-width and the lean of the wedge that is reserved for it. */
interface Label {
  position: Position;
  cells: LabelCells;
  drawnDeg: number;
  reservedDeg: number;
  leanDeg: number;
}

/** A house, or a sign when there are no houses, and the labels that belong in it. */
interface Room {
  arc: Arc;
  isTight: boolean;
  labels: Label[];
}

const PADDING_DEG = { usual: 0.75, least: 0.2 };
/** Upright labels that would have to move further than this are turned instead. */
const FURTHEST_UPRIGHT_DEG = 16;
const STIFFNESS = { roomy: 1e7, overfull: 1e3, axisFactor: 100 };
/** A label's width depends on where it ends up. After these rounds widths may only grow, so the search ends. */
const FREE_ROUNDS = 4;
const MOST_ROUNDS = 40;

function roomsOf(positions: Position[], { houses }: WheelFrame): [Arc, Position[]][] {
  const groups = groupBy(positions, ({ longitude }) =>
    houses ? houseAt(longitude, houses.cusps) : signStartDeg(signOf(longitude)),
  );
  return [...groups].map(([key, inside]) => [
    houses ? houseArc(key, houses.cusps) : { startDeg: key, widthDeg: 30 },
    inside,
  ]);
}

function isOverfull({ arc, labels }: Room): boolean {
  return 2 * sum(labels.map((label) => label.reservedDeg)) > arc.widthDeg;
}

/** A crowd that must spill does so over a plain cusp rather than over an axis. */
function spreadablesOf(room: Room, { houses, originDeg }: WheelFrame): Spreadable[] {
  const { startDeg, widthDeg } = room.arc;
  const stiffnessAt = (longitude: number): number => {
    if (!isOverfull(room)) return STIFFNESS.roomy;
    const isAxis =
      houses &&
      [houses.ascendant, houses.midheaven].some((axis) => separationDeg(2 * axis, 2 * longitude) < 1e-6);
    return STIFFNESS.overfull * (isAxis ? STIFFNESS.axisFactor : 1);
  };
  return room.labels.map(({ position: { longitude }, reservedDeg }) => {
    const intoDeg = clamp(widthDeg / 2 + signedArcDeg(startDeg + widthDeg / 2, longitude), 0, widthDeg);
    return {
      trueDeg: longitude - originDeg,
      halfWidthDeg: reservedDeg,
      walls: [
        { distanceDeg: intoDeg, stiffness: stiffnessAt(startDeg) },
        { distanceDeg: widthDeg - intoDeg, stiffness: stiffnessAt(startDeg + widthDeg) },
      ],
    };
  });
}

/** From the tick's foot, round the band of leaders, to the glyph. */
function leaderPath(trueDeg: number, drawnDeg: number, fromRadius: number, toRadius: number): string {
  const shiftDeg = signedArcDeg(trueDeg, drawnDeg);
  const pieces = Math.ceil(Math.abs(shiftDeg) / 4) || 1;
  return linePath(
    range(pieces + 1).map((i) =>
      onCircle(fromRadius + ((toRadius - fromRadius) * i) / pieces, trueDeg + (shiftDeg * i) / pieces),
    ),
  );
}

export function layOutRing(positions: Position[], ring: number, frame: WheelFrame): BodyLabel[] {
  const { metrics, originDeg } = frame;
  const edge = metrics.rings[ring].outer;
  const cellsOf = (position: Position, isTight: boolean): LabelCells =>
    labelCells(position, metrics, ring === 0 ? 'body' : 'outerBody', isTight);
  const shapeOf = ({ cells, drawnDeg }: Label): LabelShape =>
    shapeLabel(cells, drawnDeg, edge - metrics.leader, metrics.gap);

  const reachDeg = (label: Label): number => {
    const { halfWidthDeg, leanDeg } = shapeOf(label);
    return halfWidthDeg + Math.abs(leanDeg - label.leanDeg);
  };

  const rooms = roomsOf(positions, frame).map(([arc, inside]): Room => ({
    arc,
    isTight: false,
    labels: inside.map((position) => ({
      position,
      cells: cellsOf(position, false),
      drawnDeg: position.longitude - originDeg,
      reservedDeg: 0,
      leanDeg: 0,
    })),
  }));
  const labels = rooms.flatMap((room) => room.labels);

  const reserve = (room: Room, mayShrink: boolean): void => {
    if (mayShrink && room.isTight) for (const label of room.labels) label.leanDeg = shapeOf(label).leanDeg;
    const reaches = room.labels.map(reachDeg);
    const spareDeg = (room.arc.widthDeg / 2 - sum(reaches)) / (reaches.length + 0.1);
    const paddingDeg = room.isTight
      ? clamp(spareDeg, PADDING_DEG.least, PADDING_DEG.usual)
      : PADDING_DEG.usual;
    room.labels.forEach((label, index) => {
      label.reservedDeg = Math.max(reaches[index] + paddingDeg, mayShrink ? 0 : label.reservedDeg);
    });
  };
  const needsTurning = (room: Room): boolean =>
    !room.isTight &&
    (isOverfull(room) ||
      room.labels.some(
        ({ position, drawnDeg }) =>
          separationDeg(position.longitude - originDeg, drawnDeg) > FURTHEST_UPRIGHT_DEG,
      ));
  const isSettled = (): boolean =>
    !rooms.some(needsTurning) && labels.every((label) => reachDeg(label) <= label.reservedDeg);

  for (let round = 0; round < MOST_ROUNDS && (round === 0 || !isSettled()); round++) {
    for (const room of rooms) {
      reserve(room, round < FREE_ROUNDS);
      if (!needsTurning(room)) continue;
      room.isTight = true;
      for (const label of room.labels) label.cells = cellsOf(label.position, true);
      reserve(room, true);
    }
    spreadRound(rooms.flatMap((room) => spreadablesOf(room, frame))).forEach((wedgeDeg, index) => {
      labels[index].drawnDeg = normalizeDeg(wedgeDeg - labels[index].leanDeg);
    });
  }

  const tickFoot = edge - 0.35 * metrics.leader;
  return labels.map((label) => {
    const { position, cells, drawnDeg, reservedDeg } = label;
    const trueDeg = normalizeDeg(position.longitude - originDeg);
    return {
      body: position.body,
      ring,
      trueDeg,
      drawnDeg,
      halfWidthDeg: reservedDeg,
      marks: labelMarks(cells, shapeOf(label), drawnDeg),
      tickPath: spokePath(trueDeg, edge, tickFoot),
      leaderPath: leaderPath(trueDeg, drawnDeg, tickFoot, edge - 0.92 * metrics.leader),
    };
  });
}
