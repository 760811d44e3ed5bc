/** The one root finder behind every dated event. */

export interface Evaluation {
  value: number;
  slope?: number;
}

export interface Bracket {
  low: number;
  high: number;
  /** Whether the function passes from negative to positive between the two. */
  rises: boolean;
}

/**
 * Newton's method, which halves the bracket instead wherever there is no slope or a step would leave it.
 * It ends when a step, or the bracket, is smaller than `tolerance`.
 */
export function findRoot(
  evaluate: (x: number) => Evaluation,
  bracket: Bracket,
  guess: number,
  tolerance: number,
): number {
  let { low, high } = bracket;
  let x = guess;
  for (let turn = 0; turn < 100 && high - low >= tolerance; turn++) {
    const { value, slope = 0 } = evaluate(x);
    if (value < 0 === bracket.rises) low = x;
    else high = x;
    const next = x - value / slope;
    const isInside = next >= low && next <= high;
    if (isInside && Math.abs(next - x) < tolerance) return next;
    x = isInside ? next : (low + high) / 2;
  }
  return x;
}
