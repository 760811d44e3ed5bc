/** A row of the chart list. A swipe offers Edit and Delete; so does its button, with no swipe. */
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PillButton, RoundButton } from '@/components/ui';
import type { Chart } from '@/core/records/chart';
import { useOpenChart } from '@/hooks/useNavigate';
import { space } from '@/theme';

import { ChartCard } from './ChartCard';
import type { ChartMenuState } from './ChartMenu';

export const SwipeRow = memo(function SwipeRow({
  chart,
  onMenu,
}: {
  chart: Chart;
  onMenu(menu: ChartMenuState): void;
}): ReactElement {
  const { t } = useTranslation();
  const openChart = useOpenChart();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const close = (): void => swipeable.current?.close();

  // The list recycles rows, and an open one must not pass to another chart.
  useEffect(() => {
    if (swipedId !== null && swipedId !== chart.id) swipeable.current?.close();
  }, [swipedId, chart.id]);

  const closeAnd = (action: () => void) => (): void => {
    close();
    action();
  };
  const actions = (): ReactElement => (
    <View style={styles.actions}>
      {swipedId !== null && (
        <>
          <PillButton
            kind="secondary"
            label={t('common.edit')}
            onPress={closeAnd(() => openChart(chart, 'edit'))}
          />
          <PillButton
            kind="danger"
            label={t('common.delete')}
            onPress={closeAnd(() => onMenu({ chart, isDeleting: true }))}
          />
        </>
      )}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={space.xxl}
      renderRightActions={actions}
      onSwipeableOpenStartDrag={() => setSwipedId(chart.id)}
      onSwipeableClose={() => setSwipedId(null)}
    >
      <ChartCard
        chart={chart}
        // With a mouse, the end of a swipe is a press too.
        onPress={() => swipedId === null && openChart(chart)}
        trailing={
          <RoundButton
            bare
            icon="more-vertical"
            tone="muted"
            label={t('list.actions', { name: chart.name })}
            onPress={() => onMenu({ chart, isDeleting: false })}
          />
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  actions: {
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
