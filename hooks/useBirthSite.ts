import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Moment } from '@/core/records/chart';
import { type Site, siteSchema } from '@/core/records/place';
import { parseJson } from '@/core/text/json';
import { birthSite } from '@/core/zones/site';

import { useZones } from './useZones';

/** A place that the user can change, which starts as the route's `site`, or else as the birthplace. */
export function useBirthSite(birth: Moment): [Site, (site: Site) => void] {
  const zones = useZones();
  const { site = '' } = useLocalSearchParams<{ site?: string }>();
  return useState(() => siteSchema.safeParse(parseJson(site)).data ?? birthSite(zones, birth));
}
