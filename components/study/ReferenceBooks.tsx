/** The pages of an ephemeris and a table of houses that a student would have on the desk. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { longitudeCell } from '@/components/chart-panel/Longitude';
import { EphemerisTable } from '@/components/sky/EphemerisTable';
import { Copy, RoundButton, Segments, Sheet, Table } from '@/components/ui';
import type { LocalSphere } from '@/core/houses/sphere';
import type { ChartView, Moment } from '@/core/records/chart';
import { houseTableFor } from '@/core/study/angleSteps';
import { dayNumber, fromIsoDate, toIsoTime } from '@/core/time/calendar';
import { useCast, useCastOptions } from '@/hooks/useCasting';
import { describeMoment, pointName } from '@/i18n/format';

const TROPICAL: ChartView = { houseSystem: 'equal', zodiacMode: 'tropical-geocentric' };
const BOOKS = ['ephemeris', 'tableOfHouses'] as const;
const DAYS_EACH_SIDE = 3;

function HouseTable({ sphere }: { sphere: LocalSphere }): ReactElement {
  const { t } = useTranslation();
  const { latitudes, rows } = houseTableFor(sphere);
  return (
    <Table
      columns={[
        {
          title: t('month.siderealTime'),
          cells: rows.map(({ siderealSeconds }) => ({ text: toIsoTime(siderealSeconds) })),
        },
        {
          title: pointName('midheaven'),
          cells: rows.map(({ angles }) => longitudeCell(angles[0].midheaven, false)),
        },
        ...latitudes.map((latitude, index) => ({
          title: t('check.ascendantAt', { latitude }),
          cells: rows.map(({ angles }) => longitudeCell(angles[index].ascendant, false)),
        })),
      ]}
    />
  );
}

export function ReferenceBooks({ birth }: { birth: Moment }): ReactElement {
  const { t } = useTranslation();
  const options = useCastOptions(TROPICAL);
  const { sphere } = useCast(birth, TROPICAL);
  const [isOpen, setOpen] = useState(false);
  const [book, setBook] = useState<(typeof BOOKS)[number]>('ephemeris');
  return (
    <>
      <RoundButton bare icon="book" tone="accent" label={t('check.books')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('check.books')} onClose={() => setOpen(false)}>
          <Copy variant="caption" tone="muted">
            {describeMoment(birth).join('\n')}
          </Copy>
          {sphere && (
            <Segments
              label={t('check.books')}
              options={BOOKS}
              value={book}
              labelOf={(name) => t(`glossary.${name}.name`)}
              onChange={setBook}
            />
          )}
          {sphere && book === 'tableOfHouses' ? (
            <HouseTable sphere={sphere} />
          ) : (
            <EphemerisTable
              withSeconds
              options={options}
              firstDay={dayNumber(fromIsoDate(birth.localDate)) - DAYS_EACH_SIDE}
              dayCount={2 * DAYS_EACH_SIDE + 1}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
