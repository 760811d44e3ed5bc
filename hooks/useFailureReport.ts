import { useTranslation } from 'react-i18next';

import { useAnnounce } from '@/contexts/announcements';
import { describeError } from '@/i18n/format';

/** Gives a handler that tells the user that what they just asked for was not done, and why. */
export function useFailureReport(): (error: unknown) => void {
  const { t } = useTranslation();
  const announce = useAnnounce();
  return (error) => announce({ kind: 'error', text: t('common.failed', { reason: describeError(error) }) });
}
