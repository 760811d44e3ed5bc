/** The two people, in the colours of their rings, with a button that swaps them. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Copy, RoundButton, Row } from '@/components/ui';
import type { Chart } from '@/core/records/chart';
import { describeWhen } from '@/i18n/format';
import type { TextTone } from '@/theme';

function Person({ chart, tone }: { chart: Chart; tone: TextTone }): ReactElement {
  return (
    <Column gap="none" grow>
      <Copy variant="heading" tone={tone} centred numberOfLines={1}>
        {chart.name}
      </Copy>
      <Copy variant="caption" tone="muted" centred>
        {describeWhen(chart)}
      </Copy>
    </Column>
  );
}

export function PartnersHeader({
  first,
  second,
  onSwap,
}: {
  first: Chart;
  second: Chart;
  onSwap(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Person chart={first} tone="text" />
      <RoundButton icon="repeat" tone="accent" label={t('partners.swap')} onPress={onSwap} />
      <Person chart={second} tone="outerRing" />
    </Row>
  );
}
