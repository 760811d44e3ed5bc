/** The house systems side by side, and tropical beside sidereal. What differs from the chart's own is marked. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { longitudeCell } from '@/components/chart-panel/Longitude';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { Page } from '@/components/shell/Page';
import { Copy, Notice, Scroller, Segments, Table, type TableCell, type TableColumn } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import { useSettings } from '@/contexts/settings';
import type { ComputedChart, Position } from '@/core/chart/computedChart';
import { castMoment } from '@/core/chart/natal';
import { isAngle } from '@/core/chart/points';
import { signOf, ZODIAC_MODES } from '@/core/chart/zodiac';
import { unique } from '@/core/collections';
import { HOUSE_NUMBERS, HOUSE_SYSTEMS } from '@/core/houses/houses';
import type { ChartView } from '@/core/records/chart';
import { castOptionsFor } from '@/core/records/settings';
import { describeZodiac, listOf, pointName } from '@/i18n/format';

const SUBJECTS = ['houses', 'zodiacs'] as const;

/** The first is the chart as it is saved. */
type Variants = { title: string; cast: ComputedChart }[];

function Comparison({ variants, withSigns }: { variants: Variants; withSigns: boolean }): ReactElement {
  const { t } = useTranslation();
  const { showSeconds } = useSettings();
  const bodiesOf = ({ positions }: ComputedChart): Position[] =>
    positions.filter(({ body }) => withSigns || !isAngle(body));
  const own = bodiesOf(variants[0].cast);

  const byBody = (
    what: 'sign' | 'house',
    read: (position: Position) => unknown,
    cell: (position: Position, mark: string) => TableCell,
  ): ReactElement => {
    const columns = variants.map(({ title, cast }): TableColumn => {
      const cells = bodiesOf(cast).map((position, row) => {
        const marked = read(position) !== read(own[row]);
        return { ...cell(position, marked ? '• ' : ''), marked };
      });
      return { title, cells };
    });
    const movers = own
      .filter((_, row) => columns.some(({ cells }) => cells[row].marked))
      .map(({ body }) => pointName(body));
    return (
      <>
        <Copy tone="secondary">
          {movers.length > 0
            ? t(`compare.${what}.some`, { bodies: listOf(movers) })
            : t(`compare.${what}.none`)}
        </Copy>
        <Table
          label={t(`compare.${what}.label`)}
          columns={[
            { title: t('compare.body'), cells: own.map(({ body }) => ({ text: pointName(body) })) },
            ...columns,
          ]}
        />
      </>
    );
  };
  const cusps = variants.flatMap(({ title, cast }) =>
    cast.houses ? { title, cells: cast.houses.cusps.map((cusp) => longitudeCell(cusp, showSeconds)) } : [],
  );

  return (
    <>
      {withSigns &&
        byBody(
          'sign',
          ({ longitude }) => signOf(longitude),
          ({ longitude }, mark) => longitudeCell(longitude, showSeconds, mark),
        )}
      {cusps.length > 0 && (
        <>
          {byBody(
            'house',
            ({ house }) => house,
            ({ house }, mark) => ({ text: `${mark}${house}` }),
          )}
          <Table
            label={t('compare.cusps')}
            columns={[
              { title: t('compare.cusp'), cells: HOUSE_NUMBERS.map((house) => ({ text: String(house) })) },
              ...cusps,
            ]}
          />
        </>
      )}
    </>
  );
}

export function CompareScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const settings = useSettings();
  const [subject, setSubject] = useState<(typeof SUBJECTS)[number]>(chart.timeKnown ? 'houses' : 'zodiacs');
  const castAs = (view: Partial<ChartView>): ComputedChart =>
    castMoment(ephemeris, chart, castOptionsFor({ ...chart, ...view }, settings));

  const variants: Variants =
    subject === 'zodiacs'
      ? unique([chart.zodiacMode, ...ZODIAC_MODES]).map((zodiacMode) => ({
          title: t(`zodiacs.${zodiacMode}.short`),
          cast: castAs({ zodiacMode }),
        }))
      : unique([chart.houseSystem, ...HOUSE_SYSTEMS]).map((houseSystem) => {
          const cast = castAs({ houseSystem });
          const name = t(`houseSystems.${houseSystem}.name`);
          return {
            title: cast.houses?.systemUsed === houseSystem ? name : t('compare.standIn', { name }),
            cast,
          };
        });
  return (
    <Page
      title={t('compare.title')}
      subtitle={chart.name}
      terms={['house', 'houseSystems', 'zodiac', 'ayanamsa', 'position']}
    >
      <Scroller wide>
        {chart.timeKnown ? (
          <Segments
            label={t('compare.title')}
            options={SUBJECTS}
            value={subject}
            labelOf={(option) => t(`compare.${option}`)}
            onChange={setSubject}
          />
        ) : (
          <Notice text={t('unknownTime.noon')} />
        )}
        {subject === 'zodiacs' && (
          <Copy tone="muted">{describeZodiac(castAs({ zodiacMode: 'sidereal' }))}</Copy>
        )}
        <Comparison variants={variants} withSigns={subject === 'zodiacs'} />
      </Scroller>
    </Page>
  );
}
