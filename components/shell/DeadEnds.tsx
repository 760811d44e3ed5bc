/** Screens for when there is nothing else to show. Each has a way on. */
import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, StatusView, Waiting } from '@/components/ui';
import { i18n } from '@/i18n';
import { describeError } from '@/i18n/format';
import { NewerDatabaseError } from '@/services/library/migrations';

import { PageFrame } from './Page';

export function MissingScreen({ what = 'page' }: { what?: 'page' | 'chart' | 'place' }): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <StatusView icon="compass" title={t(`missing.${what}.title`)} text={t(`missing.${what}.text`)}>
        <PillButton label={t('missing.home')} onPress={() => router.dismissTo('/')} />
      </StatusView>
    </PageFrame>
  );
}

/** It can be shown outside every provider. */
export function FailureScreen({
  error,
  retry,
  atStart,
}: ErrorBoundaryProps & { atStart?: boolean }): ReactElement {
  const { t } = useTranslation('translation', { i18n });
  const cause = error instanceof NewerDatabaseError ? 'newer' : atStart ? 'start' : 'screen';
  return (
    <PageFrame>
      <StatusView
        isError
        icon="alert-circle"
        title={t(`failure.${cause}.title`)}
        text={t(`failure.${cause}.text`, { reason: describeError(error) })}
      >
        <PillButton label={t('common.retry')} onPress={retry} />
      </StatusView>
    </PageFrame>
  );
}

export function WaitingScreen(): ReactElement {
  return (
    <PageFrame>
      <Waiting />
    </PageFrame>
  );
}
