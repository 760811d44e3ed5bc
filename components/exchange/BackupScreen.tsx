import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/shell/Page';
import { Copy, Halves, Notice, type NoticeProps, Panel, PillButton, Scroller } from '@/components/ui';
import { useLibrary } from '@/contexts/resources';
import { useServices } from '@/contexts/services';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { readBackup, writeBackup } from '@/core/exchange/backup';
import { decodeText } from '@/core/exchange/chartFile';
import { readSettings, type Settings } from '@/core/records/settings';
import { fromClockSeconds } from '@/core/time/calendar';
import { useLibraryWrites } from '@/hooks/useLibraryWrites';
import { useTask } from '@/hooks/useTask';
import { describeError, describeFailure, describeProblem } from '@/i18n/format';

function MakeBackup(): ReactElement {
  const { t } = useTranslation();
  const { files, now } = useServices();
  const library = useLibrary();
  const settings = useSettings();

  const task = useTask(async (): Promise<NoticeProps> => {
    const [charts, places] = await Promise.all([library.charts.list(), library.places.list()]);
    const content = writeBackup({
      createdAt: now(),
      charts: charts.records,
      places: places.records,
      settings,
    });
    const name = t('backup.fileName', { date: fromClockSeconds(now() / 1000).date });
    await (await files.writeTemporary({ name, extension: 'json', content })).share();

    const offered = t('backup.offered', { charts: charts.records.length, places: places.records.length });
    const unreadable = charts.unreadable + places.unreadable;
    return unreadable > 0
      ? { kind: 'warning', text: `${offered} ${t('backup.leftOut', { count: unreadable })}` }
      : { text: offered };
  });
  return (
    <Panel label={t('backup.make')}>
      <Copy tone="muted">{t('backup.makeText')}</Copy>
      <PillButton icon="share" label={t('backup.makeButton')} busy={task.isRunning} onPress={task.run} />
      {task.result && <Notice {...task.result} />}
      {task.error && <Notice kind="error" text={describeFailure(task.error)} />}
    </Panel>
  );
}

function Restore(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { restore } = useLibraryWrites();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const [offered, setOffered] = useState<Settings | null>(null);

  const task = useTask(async (): Promise<NoticeProps | null> => {
    setOffered(null);
    const picked = await files.pick();
    if (!picked) return null;
    const { value: backup, problem } = readBackup(decodeText(await picked.bytes()));
    if (problem) return { kind: 'error', text: describeProblem(problem) };
    const { charts, places } = await restore(backup);
    setOffered(backup.settings);
    return {
      kind: 'success',
      text: `${t('backup.charts', { ...charts })} ${t('backup.places', { ...places })}`,
    };
  });
  const differs = offered && JSON.stringify(offered) !== JSON.stringify(readSettings(settings));
  return (
    <Panel label={t('backup.restore')}>
      <Copy tone="muted">{t('backup.restoreText')}</Copy>
      <PillButton
        kind="secondary"
        icon="file-text"
        label={t('backup.restoreButton')}
        busy={task.isRunning}
        onPress={task.run}
      />
      {task.result && <Notice {...task.result} />}
      {task.error && <Notice kind="error" text={t('import.failed', { reason: describeError(task.error) })} />}
      {differs && (
        <Notice
          kind="warning"
          text={t('backup.askSettings')}
          actions={[
            { label: t('backup.replaceSettings'), onPress: () => changeSettings(offered) },
            { label: t('backup.keepSettings'), onPress: () => setOffered(null) },
          ]}
        />
      )}
    </Panel>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('backup.title')}>
      <Scroller wide>
        <Halves>
          <MakeBackup />
          <Restore />
        </Halves>
      </Scroller>
    </Page>
  );
}
