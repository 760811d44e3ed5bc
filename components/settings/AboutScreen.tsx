import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/shell/Page';
import { Column, Copy, Fact, Halves, Panel, Scroller } from '@/components/ui';

const CREDITS = ['planets', 'places', 'zones', 'earth', 'fonts'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('about.title')}>
      <Scroller wide>
        <Halves>
          <>
            <Column gap="xs">
              <Copy variant="display" tone="accent">
                {t('common.appName')}
              </Copy>
              <Copy tone="muted">{t('about.version', { version: Constants.expoConfig?.version })}</Copy>
              <Copy variant="body">{t('about.purpose')}</Copy>
            </Column>
            <Panel label={t('about.privacy')}>
              <Copy>{t('about.promise')}</Copy>
              <Copy tone="muted">{t('about.leaves')}</Copy>
            </Panel>
          </>
          <Panel label={t('about.credits')}>
            {CREDITS.map((credit) => (
              <Fact key={credit} label={t(`about.${credit}.title`)} text={t(`about.${credit}.text`)} />
            ))}
          </Panel>
        </Halves>
      </Scroller>
    </Page>
  );
}
