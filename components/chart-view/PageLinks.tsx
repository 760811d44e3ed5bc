import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListRow, Panel } from '@/components/ui';
import type { ChartPage } from '@/hooks/useNavigate';

const ICONS = {
  timeline: 'list',
  progressions: 'trending-up',
  returns: 'rotate-ccw',
  partners: 'users',
  relocation: 'map',
  working: 'file-text',
  check: 'check-square',
  analysis: 'bar-chart-2',
  compare: 'columns',
  sensitivity: 'watch',
} satisfies Partial<Record<ChartPage, IconName>>;

interface Props {
  label: string;
  pages: readonly (keyof typeof ICONS)[];
  onOpen(page: ChartPage): void;
}

/** A card of a chart's techniques or study tools. */
export function PageLinks({ label, pages, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel flush label={label}>
      {pages.map((page) => (
        <ListRow
          key={page}
          icon={ICONS[page]}
          title={t(`${page}.title`)}
          detail={t(`${page}.summary`)}
          onPress={() => onOpen(page)}
        />
      ))}
    </Panel>
  );
}
