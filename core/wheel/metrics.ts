/** How a wheel of a given size shares out its radius. All lengths are points. */

/** A smaller wheel is laid out at this size and scaled down. */
const SMALLEST_WHEEL = 296;
const PHONE_WHEEL = 386;
const SMALL_PHONE_BELOW = 350;
const TABLET_FROM = 560;

/** A label's figures: degree, sign and minute along the spoke; degree and sign over the minute; or those two alone. */
export type LabelStyle = 'stack' | 'block' | 'degree';

export interface Band {
  outer: number;
  inner: number;
}

export interface Metrics {
  side: number;
  /** How much larger than on a phone lines and type are. */
  scale: number;
  style: LabelStyle;
  glyph: number;
  /** In a crowd. */
  tightGlyph: number;
  figure: number;
  gap: number;
  /** The outer part of each body ring, kept for ticks and leaders. */
  leader: number;
  rim: Band;
  zodiac: Band;
  /** The inner chart's ring, then the outer one's. */
  rings: Band[];
  numbers: Band;
}

/** The longest that a label of each style gets at any angle, in figure sizes. */
const LABEL_DEPTH: Record<LabelStyle, number> = { stack: 8.15, block: 6.35, degree: 4.95 };

function styleFor(side: number, ringCount: number): LabelStyle {
  if (ringCount === 1) return side < SMALL_PHONE_BELOW ? 'block' : 'stack';
  return side < SMALL_PHONE_BELOW ? 'degree' : side < TABLET_FROM ? 'block' : 'stack';
}

export function metricsFor(size: number, ringCount: number, hasHouses: boolean): Metrics {
  const side = Math.max(size, SMALLEST_WHEEL);
  const scale = Math.sqrt(Math.max(1, side / PHONE_WHEEL));
  const style = styleFor(side, ringCount);
  const [glyph, tightGlyph, figure, leader] = (ringCount === 1 ? [16, 14, 10, 8] : [13, 12, 8, 6]).map(
    (points) => points * scale,
  );

  let radius = side / 2;
  const take = (depth: number): Band => ({ outer: radius, inner: (radius -= depth) });
  const rim = take(hasHouses ? figure + 2.5 * scale : 1);
  const zodiac = take(tightGlyph + 6 * scale);
  const rings = Array.from({ length: ringCount }, () => take(leader + LABEL_DEPTH[style] * figure)).reverse();
  const numbers = take(hasHouses ? 1.4 * figure : 0);
  return {
    side,
    scale,
    style,
    glyph,
    tightGlyph,
    figure,
    gap: figure / 10,
    leader,
    rim,
    zodiac,
    rings,
    numbers,
  };
}

export function middleOf({ outer, inner }: Band): number {
  return (outer + inner) / 2;
}
