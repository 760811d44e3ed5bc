/** All text in the app. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, TEXT_TONES, textStyles, type TextTone, type TypeRole } from '@/theme';

export interface CopyProps extends TextProps {
  variant?: TypeRole;
  tone?: TextTone;
  /** Takes the free width of its row, and wraps within it. */
  grow?: boolean;
  centred?: boolean;
}

export function Copy({
  variant = 'small',
  tone = 'text',
  grow,
  centred,
  style,
  ...rest
}: CopyProps): ReactElement {
  return (
    <Text
      {...rest}
      style={[variants[variant], toneStyles[tone], grow && styles.grow, centred && styles.centred, style]}
    />
  );
}

const variants = StyleSheet.create(textStyles);

export const toneStyles = StyleSheet.create(
  Object.fromEntries(
    [...TEXT_TONES, 'onAccent' as const].map((tone) => [tone, { color: colors[tone] }]),
  ) as Record<TextTone, TextStyle>,
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centred: { textAlign: 'center' },
});
