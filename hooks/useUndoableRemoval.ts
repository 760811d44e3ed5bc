import { useTranslation } from 'react-i18next';

import { useAnnounce } from '@/contexts/announcements';

import { useFailureReport } from './useFailureReport';

/** Gives a function that deletes a record and offers to put it back just as it was. */
export function useUndoableRemoval<Stored extends { id: string; name: string }>(
  remove: (id: string) => Promise<void>,
  save: (record: Stored) => Promise<void>,
): (record: Stored) => void {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const report = useFailureReport();
  return (record) => {
    const action = { label: t('common.undo'), onPress: () => void save(record).catch(report) };
    remove(record.id).then(
      () => announce({ kind: 'info', text: t('common.deleted', { name: record.name }), action }),
      report,
    );
  };
}
