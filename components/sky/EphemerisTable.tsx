import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { longitudeCell } from '@/components/chart-panel/Longitude';
import { Table } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import type { CastOptions } from '@/core/chart/cast';
import { range } from '@/core/math/numbers';
import { ephemerisRow } from '@/core/techniques/ephemerisPage';
import { isoDateOfDay, toIsoTime } from '@/core/time/calendar';
import { formatDay, pointName } from '@/i18n/format';

interface Props {
  /** Days since 1970. */
  firstDay: number;
  dayCount: number;
  options: CastOptions;
  withSeconds: boolean;
}

/** Sidereal time and every body at 0h UT, a day to a row. */
export function EphemerisTable({ firstDay, dayCount, options, withSeconds }: Props): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const rows = range(dayCount).map((offset) => ephemerisRow(ephemeris, firstDay + offset, options));
  const retrogradeMark = `${t('wheel.retrogradeMark')} `;
  return (
    <Table
      columns={[
        {
          title: t('month.midnight'),
          cells: rows.map(({ day }) => ({ text: formatDay(isoDateOfDay(day)) })),
        },
        {
          title: t('month.siderealTime'),
          cells: rows.map(({ siderealSeconds }) => ({ text: toIsoTime(siderealSeconds) })),
        },
        ...rows[0].positions.map(({ body }, index) => ({
          title: pointName(body),
          cells: rows.map(({ positions }) =>
            longitudeCell(
              positions[index].longitude,
              withSeconds,
              positions[index].retrograde ? retrogradeMark : '',
            ),
          ),
        })),
      ]}
    />
  );
}
