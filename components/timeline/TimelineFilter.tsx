import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipSet, Column, GroupLabel, PillButton, Row, Sheet } from '@/components/ui';
import type { AspectType } from '@/core/aspects/orbs';
import type { PointId } from '@/core/chart/points';
import type { Mover } from '@/core/events/track';
import { pointName } from '@/i18n/format';

export interface Filter {
  movers: Mover[];
  natal: PointId[];
  aspects: AspectType[];
}

interface Props {
  filter: Filter;
  /** Everything that can be chosen. */
  offered: Filter;
  onChange(filter: Filter): void;
  onClose(): void;
}

export function TimelineFilter({ filter, offered, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const group = <Name extends keyof Filter>(
    name: Name,
    labelOf: (option: Filter[Name][number]) => string,
  ): ReactElement => {
    const set = (chosen: Filter[Name][number][]): void => onChange({ ...filter, [name]: chosen });
    return (
      <Column gap="none">
        <Row gap="none">
          <Column grow>
            <GroupLabel>{t(`timeline.filter.${name}`)}</GroupLabel>
          </Column>
          <PillButton kind="plain" label={t('timeline.filter.all')} onPress={() => set(offered[name])} />
          <PillButton kind="plain" label={t('timeline.filter.none')} onPress={() => set([])} />
        </Row>
        <ChipSet<Filter[Name][number]>
          options={offered[name]}
          chosen={filter[name]}
          labelOf={labelOf}
          onChange={set}
        />
      </Column>
    );
  };
  return (
    <Sheet title={t('timeline.filter.title')} onClose={onClose}>
      {group('movers', pointName)}
      {group('natal', pointName)}
      {group('aspects', (type) => t(`aspects.${type}.name`))}
      <PillButton label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
