/** Casting under the user's settings. */
import { useMemo } from 'react';

import { useEphemeris } from '@/contexts/resources';
import { useSettings } from '@/contexts/settings';
import { aspectsAcross, aspectsWithin, standingStill } from '@/core/aspects/aspects';
import type { OrbTable } from '@/core/aspects/orbs';
import type { CastOptions } from '@/core/chart/cast';
import type { ComputedChart } from '@/core/chart/computedChart';
import { castMoment } from '@/core/chart/natal';
import type { ChartView, Moment } from '@/core/records/chart';
import { aspectRulesFor, castOptionsFor } from '@/core/records/settings';
import type { Scene } from '@/core/wheel/layout';

export function useCastOptions({ houseSystem, zodiacMode }: ChartView): CastOptions {
  const settings = useSettings();
  return useMemo(
    () => castOptionsFor({ houseSystem, zodiacMode }, settings),
    [houseSystem, zodiacMode, settings],
  );
}

export function useCast(moment: Moment, view: ChartView): ComputedChart {
  const ephemeris = useEphemeris();
  const options = useCastOptions(view);
  return useMemo(() => castMoment(ephemeris, moment, options), [ephemeris, moment, options]);
}

interface SceneOptions {
  /** In place of the chosen orb set. */
  orbs?: OrbTable;
  /** The outer chart is a birth too, so nothing applies or separates. */
  isStill?: boolean;
}

export function useScene(
  inner: ComputedChart,
  outer?: ComputedChart,
  { orbs, isStill }: SceneOptions = {},
): Scene {
  const settings = useSettings();
  return useMemo(() => {
    const rules = { ...aspectRulesFor(settings), ...(orbs && { orbs }) };
    if (!outer) return { inner, aspects: aspectsWithin(inner.positions, rules) };
    return {
      inner,
      outer,
      aspects: aspectsAcross(
        inner.positions,
        isStill ? standingStill(outer.positions) : outer.positions,
        rules,
      ),
    };
  }, [inner, outer, settings, orbs, isStill]);
}
