/** The end of a form: Save, Cancel, a failed write's message, and the question before changes are lost. */
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { Column, Notice, PillButton } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { goBack } from '@/hooks/useNavigate';
import { useTask } from '@/hooks/useTask';
import { describeError } from '@/i18n/format';

interface Props {
  isChanged: boolean;
  onAttempt(): void;
  /** Null while the form has errors. */
  save: (() => Promise<void>) | null;
  onSaved(): void;
}

export function SaveBar({ isChanged, onAttempt, save, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { vibrate } = useServices();
  const isSaved = useRef(false);

  const task = useTask(async (write: () => Promise<void>) => {
    await write();
    isSaved.current = true;
    vibrate('success');
    onSaved();
  });
  const press = (): void => {
    onAttempt();
    if (save && !isSaved.current) task.run(save);
  };

  return (
    <Column>
      {task.error && (
        <Notice kind="error" text={t('entry.saveFailed', { reason: describeError(task.error) })} />
      )}
      <PillButton label={t('common.save')} busy={task.isRunning} onPress={press} />
      <PillButton kind="secondary" label={t('common.cancel')} onPress={goBack} />
      <LeaveGuard isActive={isChanged} isSaved={isSaved} />
    </Column>
  );
}
