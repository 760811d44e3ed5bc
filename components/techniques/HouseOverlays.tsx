import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Notice, Table, type TableColumn } from '@/components/ui';
import { type ComputedChart, findPosition } from '@/core/chart/computedChart';
import { unique } from '@/core/collections';
import { houseOf } from '@/core/houses/placement';
import { pointName } from '@/i18n/format';

/** Which of the other's houses each person's points fall in. */
export function HouseOverlays({
  inner,
  outer,
}: {
  inner: ComputedChart;
  outer: ComputedChart;
}): ReactElement {
  const { t } = useTranslation();
  if (!inner.houses && !outer.houses) return <Notice text={t('unknownTime.neededText')} />;

  const bodies = unique([...inner.positions, ...outer.positions].map(({ body }) => body));
  const overlay = (title: string, guest: ComputedChart, { houses }: ComputedChart): TableColumn[] => {
    const cells = bodies.map((body) => {
      const position = findPosition(guest, body);
      return {
        text:
          houses && position ? t('wheel.house', { house: houseOf(position.longitude, houses.cusps) }) : '–',
      };
    });
    return houses ? [{ title, cells }] : [];
  };
  return (
    <>
      <Copy variant="caption" tone="muted" centred>
        {t('partners.overlayNote')}
      </Copy>
      <Table
        columns={[
          { title: t('compare.body'), cells: bodies.map((body) => ({ text: pointName(body) })) },
          ...overlay(t('partners.outerInInner'), outer, inner),
          ...overlay(t('partners.innerInOuter'), inner, outer),
        ]}
      />
    </>
  );
}
