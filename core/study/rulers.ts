/** Who rules what: houses, dispositors, receptions, and signs that hold no cusp. */
import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { type Planet, PLANETS } from '@/core/chart/points';
import { type Sign, signOf, SIGNS, signStartDeg } from '@/core/chart/zodiac';
import { houseAt } from '@/core/houses/placement';
import type { Rulership } from '@/core/records/settings';

import { rulerOf } from './dignities';

/** The ruler of the sign that a planet is in. */
export function dispositorOf(chart: ComputedChart, planet: Planet, rulership: Rulership): Planet {
  return rulerOf(signOf(positionOf(chart, planet).longitude), rulership);
}

/** The planet, its dispositor, that one's, and so on until one comes round again. */
export function dispositorChain(chart: ComputedChart, planet: Planet, rulership: Rulership): Planet[] {
  const chain: Planet[] = [];
  for (let next = planet; !chain.includes(next); next = dispositorOf(chart, next, rulership))
    chain.push(next);
  return chain;
}

/** The planet in its own sign at which every chain ends, if there is one. */
export function finalDispositor(chart: ComputedChart, rulership: Rulership): Planet | undefined {
  const chains = PLANETS.map((planet) => dispositorChain(chart, planet, rulership));
  return chains.find((own) => own.length === 1 && chains.every((chain) => chain.includes(own[0])))?.[0];
}

/** Pairs that are each in a sign that the other rules. */
export function mutualReceptions(chart: ComputedChart, rulership: Rulership): [Planet, Planet][] {
  return PLANETS.flatMap((planet, index): [Planet, Planet][] => {
    const host = dispositorOf(chart, planet, rulership);
    return PLANETS.indexOf(host) > index && dispositorOf(chart, host, rulership) === planet
      ? [[planet, host]]
      : [];
  });
}

/** Signs that lie wholly inside one house. */
export function interceptedSigns(cusps: readonly number[]): { sign: Sign; house: number }[] {
  const onCusps = cusps.map(signOf);
  return SIGNS.filter((sign) => !onCusps.includes(sign)).map((sign) => ({
    sign,
    house: houseAt(signStartDeg(sign) + 15, cusps),
  }));
}
