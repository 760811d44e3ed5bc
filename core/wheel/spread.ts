/**
 * Spreads labels round a circle so that none overlap, keeping their order and moving them as little as
 * possible (least squares, by pooling adjacent violators). Walls, such as a house's cusps, are stiff springs.
 */
import { sortedBy } from '@/core/collections';
import { normalizeDeg } from '@/core/math/angles';
import { range } from '@/core/math/numbers';
import { type Evaluation, findRoot } from '@/core/math/roots';

export interface Wall {
  /** From the label's true angle; never negative. */
  distanceDeg: number;
  stiffness: number;
}

export interface Spreadable {
  trueDeg: number;
  halfWidthDeg: number;
  walls?: [before: Wall, after: Wall];
}

/** Labels that touch, and so move as one. Each has its offset from the first. */
interface Block {
  items: Spreadable[];
  offsetsDeg: number[];
  firstDeg: number;
}

/** How hard the label, drawn at this angle, is pulled back. */
function strain({ trueDeg, halfWidthDeg, walls }: Spreadable, drawnDeg: number): number {
  const shiftDeg = drawnDeg - trueDeg;
  if (!walls) return shiftDeg;
  const pastBefore = Math.max(0, halfWidthDeg - shiftDeg - walls[0].distanceDeg);
  const pastAfter = Math.max(0, halfWidthDeg + shiftDeg - walls[1].distanceDeg);
  return shiftDeg - walls[0].stiffness * pastBefore + walls[1].stiffness * pastAfter;
}

/** The block at rest: where its labels' strains cancel. */
function settle(items: Spreadable[]): Block {
  const offsetsDeg = [0];
  for (let i = 1; i < items.length; i++)
    offsetsDeg.push(offsetsDeg[i - 1] + items[i - 1].halfWidthDeg + items[i].halfWidthDeg);
  const { trueDeg } = items[0];
  if (items.length === 1 && strain(items[0], trueDeg) === 0) return { items, offsetsDeg, firstDeg: trueDeg };

  const netStrain = (firstDeg: number): Evaluation => ({
    value: items.reduce((total, item, i) => total + strain(item, firstDeg + offsetsDeg[i]), 0),
  });
  return {
    items,
    offsetsDeg,
    firstDeg: findRoot(netStrain, { low: trueDeg - 360, high: trueDeg + 360, rises: true }, trueDeg, 1e-3),
  };
}

/** By how much one block runs into the next, which lies `turnDeg` further round. */
function overlapDeg(earlier: Block, later: Block, turnDeg: number = 0): number {
  const last = earlier.items.length - 1;
  const endDeg = earlier.firstDeg + earlier.offsetsDeg[last] + earlier.items[last].halfWidthDeg;
  return endDeg - (later.firstDeg + turnDeg - later.items[0].halfWidthDeg);
}

function spreadAlongLine(items: Spreadable[]): Block[] {
  const blocks: Block[] = [];
  for (const item of items) {
    let block = settle([item]);
    while (blocks.length > 0 && overlapDeg(blocks[blocks.length - 1], block) > 0) {
      block = settle([...blocks[blocks.length - 1].items, ...block.items]);
      blocks.pop();
    }
    blocks.push(block);
  }
  return blocks;
}

/** Each label's drawn angle, in the order given. */
export function spreadRound(items: Spreadable[]): number[] {
  if (items.length === 0) return [];
  let order = sortedBy(range(items.length), (index) => normalizeDeg(items[index].trueDeg));
  let line = order.map((index) => ({ ...items[index], trueDeg: normalizeDeg(items[index].trueDeg) }));
  let blocks = spreadAlongLine(line);

  // Where the two ends meet across the cut, the first block moves to the end and the circle is cut after it.
  for (
    let turn = 0;
    turn < items.length && overlapDeg(blocks[blocks.length - 1], blocks[0], 360) > 0;
    turn++
  ) {
    const count = blocks[0].items.length;
    order = [...order.slice(count), ...order.slice(0, count)];
    line = [
      ...line.slice(count),
      ...line.slice(0, count).map((item) => ({ ...item, trueDeg: item.trueDeg + 360 })),
    ];
    blocks = spreadAlongLine(line);
  }

  const drawn = blocks.flatMap(({ firstDeg, offsetsDeg }) =>
    offsetsDeg.map((offsetDeg) => normalizeDeg(firstDeg + offsetDeg)),
  );
  return items.map((_, index) => drawn[order.indexOf(index)]);
}
