/** The ways from one screen to another that more than one screen takes. */
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import type { Chart } from '@/core/records/chart';

import { chartKey } from './useLibraryQueries';

export const TECHNIQUE_PAGES = ['timeline', 'progressions', 'returns', 'partners', 'relocation'] as const;
export const STUDY_PAGES = ['working', 'check', 'analysis', 'compare', 'sensitivity'] as const;
export type ChartPage =
  (typeof TECHNIQUE_PAGES | typeof STUDY_PAGES)[number] | 'edit' | 'aspects' | 'transits';

export function chartPath(id: string, page?: ChartPage): string {
  return `/chart/${encodeURIComponent(id)}${page ? `/${page}` : ''}`;
}

/** After a link there may be nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The chart is handed on, so that its screen need not read it again. */
export function useOpenChart(): (chart: Chart, page?: ChartPage) => void {
  const client = useQueryClient();
  return useCallback(
    (chart, page) => {
      client.setQueryData(chartKey(chart.id), chart);
      router.navigate(chartPath(chart.id, page));
    },
    [client],
  );
}
