/** A moment that the user steps through, and the place that it is seen from. It lives only in memory. */
import { useCallback, useMemo, useState } from 'react';

import { useServices } from '@/contexts/services';
import { type Moment, unixSecondsOfMoment } from '@/core/records/chart';
import type { Site } from '@/core/records/place';
import { stepTime, type StepUnit, type TimeCursor } from '@/core/time/stepping';
import { chosenSite, momentAtSite, wallClockOf } from '@/core/zones/site';

import { useZones } from './useZones';

export interface TimeAndPlace {
  moment: Moment;
  unixSeconds: number;
  /** The user has not moved away from "now". */
  isNow: boolean;
  /** The last step would have left the accepted years. */
  isAtLimit: boolean;
  pace: { unit: StepUnit; setUnit(unit: StepUnit): void; goToNow(): void };
  step(direction: 1 | -1): void;
  goTo(moment: Moment): void;
}

type State = TimeCursor & Partial<Pick<TimeAndPlace, 'isNow' | 'isAtLimit'>>;

export function useNowSeconds(): () => number {
  const { now } = useServices();
  return useCallback(() => 60 * Math.floor(now() / 60_000), [now]);
}

export function useTimeAndPlace(
  site: Site,
  onSiteChange: (site: Site) => void,
  firstUnit: StepUnit,
  startUnixSeconds?: number,
): TimeAndPlace {
  const zones = useZones();
  const nowSeconds = useNowSeconds();
  const [state, setState] = useState<State>(() => ({
    unixSeconds: startUnixSeconds ?? nowSeconds(),
    isNow: startUnixSeconds === undefined,
  }));
  const [unit, setUnit] = useState(firstUnit);
  const { unixSeconds, isNow = false, isAtLimit = false } = state;

  return {
    moment: useMemo(() => momentAtSite(zones, site, unixSeconds), [zones, site, unixSeconds]),
    unixSeconds,
    isNow,
    isAtLimit,
    step: (direction) =>
      setState(
        (from) => stepTime(from, unit, direction, wallClockOf(zones, site)) ?? { ...from, isAtLimit: true },
      ),
    pace: useMemo(
      () => ({ unit, setUnit, goToNow: () => setState({ unixSeconds: nowSeconds(), isNow: true }) }),
      [unit, nowSeconds],
    ),
    goTo(moment) {
      setState({ unixSeconds: unixSecondsOfMoment(moment) });
      onSiteChange(chosenSite(zones, moment));
    },
  };
}
