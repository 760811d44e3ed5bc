/** A row of a card or a sheet: icon, title, explanation, and a value, a switch or a tick. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/theme';

import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value?: string;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
  danger?: boolean;
  /** Inside a padded card, in line with its fields. */
  inline?: boolean;
  onPress(): void;
}

function Trailing({ role, checked }: Pick<Props, 'role' | 'checked'>): ReactElement {
  if (role === 'switch') {
    return (
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={[styles.thumb, checked && styles.thumbOn]} />
      </View>
    );
  }
  const shape = role === 'radio' ? 'circle' : 'square';
  return (
    <Icon
      name={role === 'button' ? 'chevron-right' : checked ? `check-${shape}` : shape}
      tone={checked ? 'accent' : 'muted'}
    />
  );
}

export function ListRow({
  title,
  detail,
  icon,
  value,
  role = 'button',
  checked,
  danger,
  inline,
  onPress,
}: Props): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, inline && styles.inline]}
    >
      {icon && <Icon name={icon} tone={danger ? 'error' : 'accent'} />}
      <Column gap="none" grow>
        <Copy variant="strong" tone={danger ? 'error' : 'text'}>
          {title}
        </Copy>
        {value !== undefined && <Copy tone="accent">{value}</Copy>}
        {detail !== undefined && (
          <Copy variant="caption" tone="muted">
            {detail}
          </Copy>
        )}
      </Column>
      <Trailing role={role} checked={checked} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
  },
  inline: { paddingHorizontal: 0, paddingVertical: 0 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.control,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
});
