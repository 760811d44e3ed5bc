import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Notice, Table, type TableColumn } from '@/components/ui';
import { type ComputedChart, findPosition } from '@/core/chart/computedChart';
import { unique } from '@/core/collections';
import { houseAt } from '@/core/houses/placement';
import { shortened } from '@/core/records/fields';
import { pointName } from '@/i18n/format';

const LONGEST_TITLE = 14;

/** Which of the other's houses each person's points fall in. */
export function HouseOverlays({
  inner,
  outer,
  names,
}: {
  inner: ComputedChart;
  outer: ComputedChart;
  /** The inner chart's, then the outer one's. */
  names: string[];
}): ReactElement {
  const { t } = useTranslation();
  if (!inner.houses && !outer.houses) return <Notice text={t('unknownTime.neededText')} />;

  const bodies = unique([...inner.positions, ...outer.positions].map(({ body }) => body));
  const overlay = (title: string, guest: ComputedChart, { houses }: ComputedChart): TableColumn[] => {
    const cells = bodies.map((body) => {
      const position = findPosition(guest, body);
      return {
        text:
          houses && position ? t('wheel.house', { house: houseAt(position.longitude, houses.cusps) }) : '–',
      };
    });
    return houses ? [{ title: shortened(title, LONGEST_TITLE), cells }] : [];
  };
  return (
    <>
      <Copy variant="caption" tone="muted" centred>
        {t('partners.overlayNote')}
      </Copy>
      <Table
        columns={[
          { title: t('compare.body'), cells: bodies.map((body) => ({ text: pointName(body) })) },
          ...overlay(names[1], outer, inner),
          ...overlay(names[0], inner, outer),
        ]}
      />
    </>
  );
}
