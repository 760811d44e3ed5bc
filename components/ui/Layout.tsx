/** Rows and columns, spaced by the theme's steps. */
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { space, WIDE_FROM } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return <View {...rest} style={[styles.row, gaps[gap], grow && styles.grow, wrap && styles.wrap, style]} />;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Two columns in a wide window, and one above the other in a narrow one. Turning the phone keeps their state. */
export function Halves({
  gap = 'xl',
  children,
}: Pick<Props, 'gap'> & { children: [ReactElement, ReactElement] }): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={[gaps[isWide ? 'xl' : gap], isWide && styles.halves]}>
      <Column gap="xl" grow={isWide}>
        {children[0]}
      </Column>
      <Column gap="xl" grow={isWide}>
        {children[1]}
      </Column>
    </View>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  halves: { flexDirection: 'row', alignItems: 'flex-start' },
});
