const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Repeatable numbers in [0, 1), by Park and Miller's minimal standard generator. */
export function seededRandom(seed: number): () => number {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const next = (): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  // Neighbouring seeds give neighbouring first numbers.
  next();
  next();
  return next;
}
