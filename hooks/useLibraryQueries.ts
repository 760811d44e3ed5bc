/** Reads from the library. Every key starts with "library", so that any write refreshes them all. */
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useLibrary } from '@/contexts/resources';
import { sum } from '@/core/math/numbers';
import type { Chart } from '@/core/records/chart';
import type { PersonalPlace } from '@/core/records/place';
import type { ChartFilter } from '@/services/library/charts';
import type { Found } from '@/services/library/table';

/** The first page is small, so that a long list opens as fast as a short one. */
const FIRST_PAGE = { offset: 0, limit: 24 };
const LATER_PAGE_ROWS = 250;

export const LIBRARY_KEY = 'library';

export function chartKey(id: string): string[] {
  return [LIBRARY_KEY, 'chart', id];
}

export function useChart(id: string): UseQueryResult<Chart | null> {
  const { charts } = useLibrary();
  return useQuery({ queryKey: chartKey(id), queryFn: () => charts.get(id) });
}

export interface ChartPages extends Pick<UseQueryResult, 'error' | 'isPlaceholderData'> {
  data: Found<Chart> | undefined;
  refetch(): unknown;
  loadMore(): void;
}

export function useChartPages(filter: ChartFilter): ChartPages {
  const { charts } = useLibrary();
  const { data, error, isPlaceholderData, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: [LIBRARY_KEY, 'charts', filter],
    queryFn: ({ pageParam }) => charts.list(filter, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ records, unreadable }, _pages, { offset, limit }) =>
      records.length + unreadable < limit ? undefined : { offset: offset + limit, limit: LATER_PAGE_ROWS },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const found = useMemo(
    () =>
      data && {
        records: data.pages.flatMap((page) => page.records),
        unreadable: sum(data.pages.map((page) => page.unreadable)),
      },
    [data],
  );
  return {
    data: found,
    error,
    isPlaceholderData,
    refetch,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

export function useChartCount(): number | undefined {
  const { charts } = useLibrary();
  return useQuery({ queryKey: [LIBRARY_KEY, 'count'], queryFn: charts.count }).data;
}

export function useTags(): string[] {
  const { charts } = useLibrary();
  return useQuery({ queryKey: [LIBRARY_KEY, 'tags'], queryFn: charts.tags }).data ?? [];
}

export function usePlaces(
  search: string = '',
  enabled: boolean = true,
): UseQueryResult<Found<PersonalPlace>> {
  const { places } = useLibrary();
  return useQuery({
    queryKey: [LIBRARY_KEY, 'places', search],
    queryFn: () => places.list(search),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
