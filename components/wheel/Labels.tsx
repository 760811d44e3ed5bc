import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { groupBy } from '@/core/collections';
import type { BodyLabel } from '@/core/wheel/bodyRing';
import { type Highlight, includesPoint } from '@/core/wheel/selection';
import type { WheelPalette } from '@/theme';

import { Marks } from './Marks';

const DIMMED = 0.3;

function stateOf(label: BodyLabel, highlight: Highlight | null): 'lit' | 'plain' | 'dimmed' {
  if (highlight && includesPoint(highlight.points, label)) return 'lit';
  return !highlight || includesPoint(highlight.partners ?? [], label) ? 'plain' : 'dimmed';
}

interface Props {
  labels: BodyLabel[];
  highlight: Highlight | null;
  palette: WheelPalette;
  scale: number;
}

/** One ring's labels, with their ticks and leaders. */
export const Labels = memo(function Labels({ labels, highlight, palette, scale }: Props): ReactElement[] {
  return [...groupBy(labels, (label) => stateOf(label, highlight))].map(([state, group]) => {
    const { tone } = group[0].marks[0];
    const own = state === 'lit' ? { ...palette, [tone]: palette.axis } : palette;
    return (
      <G
        key={state}
        testID={`${state} ${group
          .map(({ body }) => body)
          .sort()
          .join(' ')}`}
        opacity={state === 'dimmed' ? DIMMED : 1}
      >
        <Path
          d={group.map(({ tickPath }) => tickPath).join('')}
          stroke={tone === 'body' ? palette.axis : own[tone]}
          strokeWidth={1.3 * scale}
        />
        <Path
          d={group.map(({ leaderPath }) => leaderPath).join('')}
          fill="none"
          stroke={own[tone]}
          strokeOpacity={0.65}
          strokeWidth={0.5 * scale}
        />
        <Marks marks={group.flatMap(({ marks }) => marks)} palette={own} />
      </G>
    );
  });
});
