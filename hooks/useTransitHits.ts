import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useEphemeris } from '@/contexts/resources';
import { sortedBy } from '@/core/collections';
import type { Mover, Span } from '@/core/events/track';
import { findTransits, type TransitHit, type TransitQuery } from '@/core/events/transits';
import { range } from '@/core/math/numbers';
import { mapInSlices } from '@/services/async';

/** A search is cut into pieces of about these many days, each of which takes a few milliseconds on a phone. */
const PIECE_DAYS = { moon: 32, other: 370 };

function piecesOf(body: Mover, { fromJd, toJd }: Span): { body: Mover; span: Span }[] {
  const count = Math.ceil((toJd - fromJd) / PIECE_DAYS[body === 'moon' ? 'moon' : 'other']);
  const edge = (index: number): number => fromJd + ((toJd - fromJd) * index) / count;
  return range(count).map((index) => ({ body, span: { fromJd: edge(index), toJd: edge(index + 1) } }));
}

/** In order of time. The search pauses between pieces, so ten years never freeze the screen. */
export function useTransitHits(
  movers: Mover[],
  span: Span,
  query: TransitQuery,
): UseQueryResult<TransitHit[]> {
  const ephemeris = useEphemeris();
  return useQuery({
    queryKey: ['transits', movers, span, query],
    async queryFn({ signal }) {
      const pieces = movers.flatMap((body) => piecesOf(body, span));
      const hits = await mapInSlices(
        pieces,
        (piece) => findTransits(ephemeris, piece.body, piece.span, query),
        { signal },
      );
      return sortedBy(hits.flat(), ({ jdUt }) => jdUt);
    },
    structuralSharing: false,
    gcTime: 0,
  });
}
