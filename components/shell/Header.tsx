import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HelpButton, type Term } from '@/components/help/HelpButton';
import { Column, Copy, RoundButton, Row } from '@/components/ui';
import { goBack } from '@/hooks/useNavigate';
import { space } from '@/theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has no way back. With room, and no subtitle, it shows the wordmark over a large title. */
  isTab?: boolean;
  /** The terms that this screen's help sheet explains. */
  terms?: readonly Term[];
  actions?: ReactNode;
}

/** The header never scrolls, so its text may not grow so far that it crowds out the screen. */
const MOST_TEXT_SCALE = 1.4;
const LARGE_FROM_HEIGHT = 500;

export const Header = memo(function Header({
  title,
  subtitle,
  isTab,
  terms,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLarge = useWindowDimensions().height >= LARGE_FROM_HEIGHT && isTab && subtitle === undefined;
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MOST_TEXT_SCALE };
  return (
    <Row style={[styles.header, isLarge && styles.large]}>
      {!isTab && <RoundButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
      <Column gap="none" grow style={styles.titles}>
        {isLarge && (
          <Copy variant="capitals" tone="accent" {...oneLine}>
            {t('common.appName')}
          </Copy>
        )}
        <Copy
          role="heading"
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          variant={isLarge ? 'display' : subtitle === undefined ? 'title' : 'heading'}
          {...oneLine}
        >
          {title}
        </Copy>
        {subtitle !== undefined && (
          <Copy variant="caption" tone="muted" {...oneLine}>
            {subtitle}
          </Copy>
        )}
      </Column>
      <Row gap="xs">
        {actions}
        {terms && <HelpButton terms={terms} />}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingVertical: space.xs + 2 },
  large: { paddingTop: space.md, paddingRight: space.lg },
  titles: { paddingLeft: space.xs },
});
