import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { Chart } from '@/core/records/chart';
import { useChart } from '@/hooks/useLibraryQueries';

import { MissingScreen } from './DeadEnds';
import { Loaded } from './Loaded';

export interface ChartScreenProps {
  chart: Chart;
}

/** Makes the route of a screen that needs the chart named in its path. */
export function withChart(Screen: ComponentType<ChartScreenProps>): ComponentType {
  return function ChartGate(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
      <Loaded query={useChart(id)}>
        {(chart) => (chart ? <Screen key={id} chart={chart} /> : <MissingScreen what="chart" />)}
      </Loaded>
    );
  };
}
