/** The library with its search, tags and order. The list, the export screen and the chart picker all use it. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/shell/Loaded';
import {
  CardList,
  Chip,
  ChoiceSheet,
  Column,
  listGutters,
  Notice,
  Row,
  SearchField,
  StatusView,
  Strip,
} from '@/components/ui';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import type { Chart } from '@/core/records/chart';
import { CHART_ORDERS } from '@/core/records/settings';
import { useChartPages, useTags } from '@/hooks/useLibraryQueries';
import type { ChartFilter } from '@/services/library/charts';

/** In screens' heights. The first page is short, and must not ask for the second before the user scrolls. */
const LOAD_AHEAD = { firstPage: 1.2, later: 12 };
const FIRST_PAGE_AT_MOST = 50;
/** In points. Each keystroke replaces every row, so few are drawn beyond the screen. */
const DRAW_AHEAD_WHILE_SEARCHING = 100;

interface Props {
  card(chart: Chart): ReactElement;
  /** Stands under a list that has rows. */
  footer?: (filter: ChartFilter) => ReactNode;
  /** Buttons for when the library is empty. */
  children?: ReactNode;
}

export function ChartBrowser({ card, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { chartOrder } = useSettings();
  const changeSettings = useChangeSettings();
  const tags = useTags();
  const [search, setSearch] = useState('');
  const [chosenTag, setChosenTag] = useState<string>();
  const [isSorting, setSorting] = useState(false);
  const tag = tags.find((known) => known === chosenTag);
  const filter: ChartFilter = { search, tag, order: chartOrder };
  const pages = useChartPages(filter);

  return (
    <Loaded query={pages}>
      {({ records, unreadable }) =>
        records.length + unreadable === 0 && !search && !tag && !pages.isPlaceholderData ? (
          <StatusView icon="disc" title={t('list.empty')} text={t('list.emptyText')}>
            {children}
          </StatusView>
        ) : (
          <>
            <Column gap="sm" style={listGutters}>
              <Row>
                <Column grow>
                  <SearchField label={t('list.search')} value={search} onChangeText={setSearch} />
                </Column>
                <Chip
                  icon="arrow-down"
                  label={t(`list.orderMarks.${chartOrder}`)}
                  spoken={t('list.sortedBy', { order: t(`list.orders.${chartOrder}`) })}
                  onPress={() => setSorting(true)}
                />
              </Row>
              {tags.length > 0 && (
                <Strip>
                  {tags.map((option) => (
                    <Chip
                      key={option}
                      label={option}
                      checked={option === tag}
                      onPress={() => setChosenTag(option === tag ? undefined : option)}
                    />
                  ))}
                </Strip>
              )}
              {unreadable > 0 && <Notice kind="warning" text={t('list.unreadable', { count: unreadable })} />}
            </Column>
            {records.length > 0 ? (
              <CardList
                items={records}
                card={card}
                topKey={[search, tag, chartOrder].join()}
                drawDistance={search ? DRAW_AHEAD_WHILE_SEARCHING : undefined}
                onEndReached={pages.loadMore}
                onEndReachedThreshold={
                  records.length > FIRST_PAGE_AT_MOST ? LOAD_AHEAD.later : LOAD_AHEAD.firstPage
                }
              />
            ) : (
              <StatusView icon="search" title={t('list.noMatch')} text={t('list.noMatchText')} />
            )}
            {records.length > 0 && footer?.(filter)}
            {isSorting && (
              <ChoiceSheet
                label={t('list.sort')}
                options={CHART_ORDERS}
                value={chartOrder}
                labelOf={(order) => t(`list.orders.${order}`)}
                onChange={(order) => changeSettings({ chartOrder: order })}
                onClose={() => setSorting(false)}
              />
            )}
          </>
        )
      }
    </Loaded>
  );
}
