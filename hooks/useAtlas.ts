import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { type AtlasPlace, fullNameOf } from '@/core/atlas/place';
import type { ChosenPlace } from '@/core/entry/placeDraft';
import type { Coordinates } from '@/core/math/globe';
import { t } from '@/i18n';

/** Each answer is kept under its own query, so a slow one never replaces a newer one. */
export function useAtlasSearch(query: string, enabled: boolean = true): UseQueryResult<AtlasPlace[]> {
  const { atlas } = useServices();
  return useQuery({
    queryKey: ['atlas', query],
    queryFn: () => atlas.search(query),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled,
  });
}

/** About a metre. */
const DECIMALS = 5;

/** Gives a function that names a point from GPS or the map after the nearest atlas place, if there is one. */
export function usePointNaming(): (point: Coordinates, source: 'gps' | 'map') => Promise<ChosenPlace> {
  const { atlas } = useServices();
  return async (point, source) => {
    const near = await atlas.nearest(point).catch(() => null);
    const [latitude, longitude] = [point.latitude, point.longitude].map((degrees) =>
      Number(degrees.toFixed(DECIMALS)),
    );
    return { latitude, longitude, source, name: near ? t('place.near', { place: fullNameOf(near) }) : '' };
  };
}
