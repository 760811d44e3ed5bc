import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, space, type TextTone } from '@/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export interface Action {
  label: string;
  onPress(): void;
}

interface PillProps extends Action {
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

const TONES = { primary: 'onAccent', secondary: 'text', plain: 'accent', danger: 'error' } as const;

export function PillButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
}: PillProps): ReactElement {
  const tone = TONES[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.pill, styles[kind]]}
    >
      {kind === 'primary' && (
        <LinearGradient
          colors={[colors.accent, colors.accentDeep]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          icon && <Icon name={icon} size={16} tone={tone} />
        )}
        <Copy variant="capitals" tone={tone} centred style={styles.label}>
          {label}
        </Copy>
      </View>
    </Tappable>
  );
}

interface RoundProps extends TappableProps {
  icon: IconName;
  label: string;
  tone?: TextTone;
  /** Without the disc behind it. */
  bare?: boolean;
  /** Makes the button a choice, which is gold while it is on. */
  checked?: boolean;
}

export function RoundButton({
  icon,
  label,
  tone = 'text',
  bare,
  checked,
  ...rest
}: RoundProps): ReactElement {
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      {...rest}
      style={[styles.round, !bare && styles.secondary, checked && styles.primary]}
    >
      <Icon name={icon} tone={checked ? 'onAccent' : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.pill,
    overflow: 'hidden',
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    maxWidth: '100%',
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.veil, borderWidth: 1, borderColor: colors.hairline },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.errorWash, borderWidth: 1, borderColor: colors.error },
  round: { borderRadius: radii.pill, alignItems: 'center' },
});
