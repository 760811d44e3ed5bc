/** The zone table. It is read once the first screen is up, so a screen seldom has to wait for it. */
import { type QueryKey, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { NO_ZONES, type ZoneLookup } from '@/core/zones/zoneLookup';
import type { Services } from '@/services/services';

const PRELOAD_AFTER_MILLISECONDS = 400;

function zonesQuery({ loadZones }: Services): {
  queryKey: QueryKey;
  queryFn(): Promise<ZoneLookup>;
  gcTime: number;
} {
  return { queryKey: ['zones'], queryFn: () => loadZones().catch(() => NO_ZONES), gcTime: Infinity };
}

export function useZones(): ZoneLookup {
  return useSuspenseQuery(zonesQuery(useServices())).data;
}

export function useZonePreload(): void {
  const services = useServices();
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(
      () => void client.prefetchQuery(zonesQuery(services)),
      PRELOAD_AFTER_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [client, services]);
}
