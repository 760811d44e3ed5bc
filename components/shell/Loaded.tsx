import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, StatusView, Waiting } from '@/components/ui';
import { describeError } from '@/i18n/format';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's loading and error states. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (!error) return data === undefined ? <Waiting /> : children(data);
  return (
    <StatusView isError icon="alert-circle" title={t('common.readFailed')} text={describeError(error)}>
      <PillButton label={t('common.retry')} onPress={refetch} />
    </StatusView>
  );
}
