import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Copy, Glyph, Panel } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import type { Position } from '@/core/chart/computedChart';
import { chartsOf } from '@/core/wheel/layout';
import { selectPoint } from '@/core/wheel/selection';
import { describePoint, houseInScene, type NamedScene } from '@/i18n/describeScene';
import { pointName } from '@/i18n/format';

import { Longitude } from './Longitude';
import { FIRST_ROWS, rowName, SelectableRow } from './SelectableRow';

function PositionRow({
  position,
  ring,
  scene,
}: {
  position: Position;
  ring: number;
  scene: NamedScene;
}): ReactElement {
  const { t } = useTranslation();
  const { showSeconds } = useSettings();
  const house = houseInScene(position, scene);
  return (
    <SelectableRow
      selection={selectPoint(ring, position.body)}
      label={describePoint(position, ring, scene, showSeconds)}
    >
      <Glyph name={position.body} tone={ring === 0 ? 'accent' : 'outerRing'} />
      <Copy style={rowName}>
        {pointName(position.body)}
        {position.retrograde && <Copy variant="figure" tone="error">{` ${t('wheel.retrogradeMark')}`}</Copy>}
      </Copy>
      <Longitude longitude={position.longitude} />
      {house !== null && (
        <Copy variant="caption" tone="secondary" style={styles.house}>
          {t('wheel.houseMark', { house })}
        </Copy>
      )}
    </SelectableRow>
  );
}

/** On a bi-wheel, the outer ring comes first. */
export function PositionList({ scene }: { scene: NamedScene }): ReactElement[] {
  const rowCount = useDeferredValue(Infinity, FIRST_ROWS);
  return chartsOf(scene)
    .map(({ positions }, ring) => (
      <Panel key={ring} flush label={scene.ringNames?.[ring]}>
        {positions.slice(0, rowCount).map((position) => (
          <PositionRow key={position.body} position={position} ring={ring} scene={scene} />
        ))}
      </Panel>
    ))
    .reverse();
}

const styles = StyleSheet.create({
  house: { minWidth: 22, textAlign: 'right' },
});
