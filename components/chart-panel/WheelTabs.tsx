/** The category tabs under a wheel. */
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Revealed, Segments } from '@/components/ui';
import { chartsOf } from '@/core/wheel/layout';
import type { NamedScene } from '@/i18n/describeScene';

import { AspectList } from './AspectList';
import { HouseList } from './HouseList';
import { PositionList } from './PositionList';

const LISTS = { positions: memo(PositionList), houses: memo(HouseList), aspects: memo(AspectList) };

/** In a shorter window the lists start out of view, so choosing one scrolls to it. */
const SHORT_BELOW = 700;

/** One of the standard lists, or a screen's own content under its own label. */
export type WheelTab = keyof typeof LISTS | { label: string; content: ReactNode };

export const WheelTabs = memo(function WheelTabs({
  scene,
  tabs,
}: {
  scene: NamedScene;
  tabs?: WheelTab[];
}): ReactElement {
  const { t } = useTranslation();
  const [chosenLabel, setChosenLabel] = useState('');
  const isShort = useWindowDimensions().height < SHORT_BELOW;
  const hasHouses = chartsOf(scene).some(({ houses }) => houses);
  const standard: WheelTab[] = scene.outer
    ? ['aspects', 'positions', 'houses']
    : ['positions', 'houses', 'aspects'];
  const panes = (tabs ?? standard).flatMap((tab) => {
    if (typeof tab !== 'string') return tab;
    const List = LISTS[tab];
    return tab === 'houses' && !hasHouses
      ? []
      : { label: t(`wheel.tabs.${tab}`), content: <List scene={scene} /> };
  });
  const pane = panes.find(({ label }) => label === chosenLabel) ?? panes[0];
  return (
    <Revealed when={isShort && chosenLabel}>
      <Segments
        quiet
        label={t('wheel.tabs.label')}
        options={panes.map(({ label }) => label)}
        value={pane.label}
        labelOf={String}
        onChange={setChosenLabel}
      />
      {pane.content}
    </Revealed>
  );
});
