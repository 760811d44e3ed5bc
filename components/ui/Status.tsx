/** What stands where content would: nothing yet, not loaded yet, or failed. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, space, type TextTone } from '@/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  isError?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function StatusView({ icon, title, text, isError, children }: Props): ReactElement {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      <View style={[styles.disc, isError && styles.errorDisc]}>
        <Icon name={icon} size={26} tone={isError ? 'error' : 'accent'} />
      </View>
      <Copy role={isError ? 'alert' : 'heading'} variant="title" centred>
        {title}
      </Copy>
      {text !== undefined && (
        <Copy tone="muted" centred style={styles.text}>
          {text}
        </Copy>
      )}
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </ScrollView>
  );
}

export function Waiting(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </View>
  );
}

/** A share of a whole, from 0 to 1. Its figure is given in words beside it. */
export function Bar({ share, tone = 'accent' }: { share: number; tone?: TextTone }): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.track, { width: `${100 * share}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  disc: { padding: space.lg, borderRadius: radii.pill, backgroundColor: colors.accentWash },
  errorDisc: { backgroundColor: colors.errorWash },
  text: { maxWidth: 440 },
  actions: { justifyContent: 'center', marginTop: space.sm, maxWidth: '100%' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.control },
});
