/** The translucent card, with an optional capital label above it. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/theme';

import { Copy } from './Copy';
import { Column } from './Layout';

export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <Copy role="heading" aria-level={2} variant="capitals" tone="muted" style={styles.label}>
      {children}
    </Copy>
  );
}

/** A labelled value in a card. */
export function Fact({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Column gap="none">
      <Copy variant="capitals" tone="muted">
        {label}
      </Copy>
      <Copy selectable>{text}</Copy>
    </Column>
  );
}

interface Props {
  label?: string;
  /** For rows, which bring their own padding. */
  flush?: boolean;
  children: ReactNode;
}

export function Panel({ label, flush, children }: Props): ReactElement {
  return (
    <Column gap="xs">
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <View style={[panelSurface, flush ? styles.flush : styles.padded]}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderTopColor: colors.topEdge,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.lg },
  flush: { padding: space.xs },
  label: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});

export const panelSurface = styles.surface;
