import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation, ListRow, Panel, Sheet } from '@/components/ui';
import type { Chart } from '@/core/records/chart';
import { characterCount, LIMITS, shortened } from '@/core/records/fields';
import { useFailureReport } from '@/hooks/useFailureReport';
import { useLibraryWrites } from '@/hooks/useLibraryWrites';
import { useOpenChart } from '@/hooks/useNavigate';
import { useUndoableRemoval } from '@/hooks/useUndoableRemoval';

export interface ChartMenuState {
  chart: Chart;
  isDeleting: boolean;
}

export function ChartMenu({
  chart,
  isDeleting,
  onChange,
}: ChartMenuState & { onChange(menu: ChartMenuState | null): void }): ReactElement {
  const { t } = useTranslation();
  const { stamp, saveChart, removeChart } = useLibraryWrites();
  const remove = useUndoableRemoval(removeChart, saveChart);
  const report = useFailureReport();
  const openChart = useOpenChart();
  const close = (): void => onChange(null);

  const edit = (): void => {
    close();
    openChart(chart, 'edit');
  };
  const duplicate = (): void => {
    close();
    const room = LIMITS.name - characterCount(t('list.copyName', { name: '' }));
    saveChart({
      ...chart,
      ...stamp(),
      name: t('list.copyName', { name: shortened(chart.name, room) }),
    }).catch(report);
  };

  return (
    <Sheet title={isDeleting ? t('common.askDelete', { name: chart.name }) : chart.name} onClose={close}>
      {isDeleting ? (
        <Confirmation
          text={t('list.deleteText')}
          confirm={{ label: t('common.delete'), onPress: () => remove(chart) }}
          onClose={close}
        />
      ) : (
        <Panel flush>
          <ListRow icon="edit-2" title={t('common.edit')} onPress={edit} />
          <ListRow icon="copy" title={t('list.duplicate')} onPress={duplicate} />
          <ListRow
            danger
            icon="trash-2"
            title={t('common.delete')}
            onPress={() => onChange({ chart, isDeleting: true })}
          />
        </Panel>
      )}
    </Sheet>
  );
}
