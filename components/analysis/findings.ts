/** A finding is one row of the Analysis screen: what it shows, what it lights, and the rule and figures behind it. */
import type { Facts } from '@/components/chart-panel/facts';
import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import type { PointId } from '@/core/chart/points';
import type { Highlight } from '@/core/wheel/selection';
import { formatPosition, pointName } from '@/i18n/format';
import type { TextTone } from '@/theme';

export interface Finding extends Facts {
  /** The row's answer, beside its title. */
  value: string;
  /** Drawn as a bar. */
  bar?: { share: number; tone: TextTone };
}

export interface FindingGroup {
  label: string;
  findings: Finding[];
  /** Shown when there are no findings. */
  empty?: string;
}

export function findingId(group: FindingGroup, index: number): string {
  return `${group.label}.${index}`;
}

export function lighting(bodies: readonly PointId[], more: Omit<Highlight, 'points'> = {}): Highlight {
  return { points: bodies.map((body) => ({ ring: 0, body })), ...more };
}

/** Sun 24°05′ Gemini, Moon 14°48′ Pisces */
export function placesOf(chart: ComputedChart, bodies: readonly PointId[]): string {
  return bodies
    .map((body) => `${pointName(body)} ${formatPosition(positionOf(chart, body).longitude)}`)
    .join(', ');
}
