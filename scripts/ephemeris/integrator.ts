/**
 * Adams–Bashforth–Moulton in backward differences, with compensated sums, started by fine Runge–Kutta
 * steps. Twelve differences at twice this step would be unstable for the Moon.
 */
import { range, sum } from '@/core/math/numbers';

export type Equations = (jdTt: number, state: Float64Array, rates: Float64Array) => void;
export type Observer = (jdTt: number, state: Float64Array) => void;

const STEP_DAYS = 0.125;
const DIFFERENCES = 11;
const STARTING_SUBSTEPS = 128;

/** The Adams–Bashforth weights: Hairer, Nørsett and Wanner, Solving Ordinary Differential Equations I, III.1. */
const WEIGHTS = new Float64Array(DIFFERENCES + 1);
for (const m of range(DIFFERENCES + 1)) WEIGHTS[m] = 1 - sum(range(m).map((i) => WEIGHTS[i] / (m + 1 - i)));

class Integration {
  readonly state: Float64Array;
  /** What rounding has dropped from each variable so far. */
  private readonly residue: Float64Array;
  /** Each variable's rate and its backward differences. */
  private readonly differences: Float64Array;
  private readonly trial: Float64Array;
  private readonly rates: Float64Array;
  private readonly change: Float64Array;
  private readonly expectedRates: Float64Array;

  constructor(
    private readonly equations: Equations,
    initial: Float64Array,
  ) {
    const blank = (): Float64Array => new Float64Array(initial.length);
    this.state = initial.slice();
    this.residue = blank();
    this.differences = new Float64Array(initial.length * DIFFERENCES);
    this.trial = blank();
    this.rates = blank();
    this.change = blank();
    this.expectedRates = blank();
  }

  /** Takes the rates at the current state into the table of differences. */
  record(jdTt: number): void {
    const { rates, differences } = this;
    this.equations(jdTt, this.state, rates);
    for (let i = 0; i < rates.length; i++) {
      let difference = rates[i];
      for (let at = i * DIFFERENCES; at < (i + 1) * DIFFERENCES; at++) {
        const earlier = differences[at];
        differences[at] = difference;
        difference -= earlier;
      }
    }
  }

  rungeKuttaStep(jdTt: number, days: number): void {
    const { state, trial, rates, change } = this;
    change.fill(0);
    [1 / 6, 1 / 3, 1 / 3, 1 / 6].forEach((weight, stage) => {
      const reach = (days * Math.ceil(stage / 2)) / 2;
      for (let i = 0; i < state.length; i++) trial[i] = state[i] + reach * rates[i];
      this.equations(jdTt + reach, trial, rates);
      for (let i = 0; i < state.length; i++) change[i] += days * weight * rates[i];
    });
    this.advance();
  }

  adamsStep(jdTt: number, days: number): void {
    const { state, trial, rates, change, differences, expectedRates } = this;
    for (let i = 0; i < state.length; i++) {
      let meanRate = 0;
      let expectedRate = 0;
      for (let k = DIFFERENCES - 1; k >= 0; k--) {
        const difference = differences[i * DIFFERENCES + k];
        meanRate += WEIGHTS[k] * difference;
        expectedRate += difference;
      }
      change[i] = days * meanRate;
      expectedRates[i] = expectedRate;
      trial[i] = state[i] + change[i];
    }
    this.equations(jdTt + days, trial, rates);
    for (let i = 0; i < state.length; i++)
      change[i] += days * WEIGHTS[DIFFERENCES] * (rates[i] - expectedRates[i]);
    this.advance();
  }

  private advance(): void {
    const { state, change, residue } = this;
    for (let i = 0; i < state.length; i++) {
      const owed = change[i] + residue[i];
      const next = state[i] + owed;
      residue[i] = owed - (next - state[i]);
      state[i] = next;
    }
  }
}

/** Integrates forward or back over a whole number of steps, showing the observer each state from the first to the last. */
export function integrate(
  equations: Equations,
  initial: Float64Array,
  fromJdTt: number,
  toJdTt: number,
  observe?: Observer,
): Float64Array {
  const run = new Integration(equations, initial);
  const days = Math.sign(toJdTt - fromJdTt) * STEP_DAYS;
  const fineDays = days / STARTING_SUBSTEPS;
  observe?.(fromJdTt, run.state);
  for (let step = 0; step < (toJdTt - fromJdTt) / days; step++) {
    const jdTt = fromJdTt + step * days;
    run.record(jdTt);
    if (step >= DIFFERENCES - 1) run.adamsStep(jdTt, days);
    else for (const part of range(STARTING_SUBSTEPS)) run.rungeKuttaStep(jdTt + part * fineDays, fineDays);
    observe?.(jdTt + days, run.state);
  }
  return run.state;
}
