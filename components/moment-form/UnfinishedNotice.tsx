import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { MomentForm } from '@/hooks/useMomentForm';
import { listOf } from '@/i18n/format';

/** Above the Save button, names the fields whose errors may have scrolled out of sight. `others` are the screen's own, by label. */
export function UnfinishedNotice({
  form: { reading, attempts },
  others,
}: {
  form: MomentForm;
  others?: Record<string, unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const faults: Record<string, unknown> = {
    ...others,
    [t('entry.date')]: reading.date.problem,
    [t('entry.time')]: reading.time.problem,
    [t('entry.place')]: reading.placeName.problem ?? reading.isRenamed,
    [t('entry.latitude.label')]: reading.latitude.problem,
    [t('entry.longitude.label')]: reading.longitude.problem,
    [t('zone.label')]: reading.clock.problem,
    [t('zone.openQuestion')]: reading.awaitsAnswer,
  };
  const labels = Object.keys(faults).filter((label) => faults[label]);
  return attempts > 0 && labels.length > 0 ? (
    <Notice kind="error" text={t('entry.unfinished', { fields: listOf(labels) })} />
  ) : null;
}
