/** Orders the places that a name has matched. */
import { uniqueBy } from '@/core/collections';

export interface Match {
  /** The place's row: 1 is the most populous. */
  rank: number;
  population: number;
  regionId: number;
  /** By its own name rather than an alternate. */
  own: boolean;
  /** By the whole name rather than its start. */
  whole: boolean;
}

export interface RankedMatch extends Match {
  /** Lower tiers come first; within one, larger places do. */
  tier: number;
}

const TIERS = { finishedName: 0, likely: 1, yielded: 2, alternateStart: 3 };

/** A whole alternate name yields to a place that owns the name, unless it is this many times larger. */
const OUTRANKING_SIZE = 20;

/** `isFinished` says that the name is complete, so that places of exactly that name lead. */
export function withTiers(matches: Match[], isFinished: boolean): RankedMatch[] {
  const owners = matches.filter(({ own, whole }) => own && whole);
  const ownerPopulation = Math.max(-1, ...owners.map(({ population }) => population));
  const tierOf = ({ own, whole, population }: Match): number => {
    if (!own && !whole) return TIERS.alternateStart;
    if (!own && population <= OUTRANKING_SIZE * ownerPopulation) return TIERS.yielded;
    return whole && isFinished ? TIERS.finishedName : TIERS.likely;
  };
  return matches.map((match) => ({ ...match, tier: tierOf(match) }));
}

/** Each place once, at its best position. */
export function inOrder(matches: RankedMatch[]): RankedMatch[] {
  return uniqueBy(
    [...matches].sort((a, b) => a.tier - b.tier || a.rank - b.rank),
    (match) => match.rank,
  );
}
