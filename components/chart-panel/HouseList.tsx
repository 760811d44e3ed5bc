import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Panel, Table } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { HOUSE_NUMBERS } from '@/core/houses/houses';
import type { NamedScene } from '@/i18n/describeScene';
import { describeHouses, formatPosition } from '@/i18n/format';

import { Longitude, longitudeCell } from './Longitude';
import { rowName, SelectableRow } from './SelectableRow';

/** The wheel's own cusps, which can be selected; then the outer chart's, which the wheel does not draw. */
export function HouseList({ scene: { inner, outer, ringNames } }: { scene: NamedScene }): ReactElement {
  const { t } = useTranslation();
  const { showSeconds } = useSettings();
  const names = HOUSE_NUMBERS.map((house) => t('wheel.house', { house }));
  return (
    <>
      {inner.houses && (
        <Panel flush label={ringNames?.[0]}>
          {inner.houses.cusps.map((cusp, index) => (
            <SelectableRow
              key={index}
              selection={{ kind: 'house', house: index + 1 }}
              label={`${names[index]}, ${formatPosition(cusp, showSeconds)}`}
            >
              <Copy style={rowName}>{names[index]}</Copy>
              <Longitude longitude={cusp} />
            </SelectableRow>
          ))}
        </Panel>
      )}
      {outer?.houses && ringNames && (
        <Table
          label={ringNames[1]}
          columns={[
            { title: t('compare.cusp'), cells: names.map((text) => ({ text })) },
            {
              title: describeHouses(outer.houses),
              cells: outer.houses.cusps.map((cusp) => longitudeCell(cusp, showSeconds)),
            },
          ]}
        />
      )}
    </>
  );
}
