/** A record in a long list: a serif name over muted lines. A button of its own can stand at the end. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/theme';

import { Copy } from './Copy';
import { Column, Row } from './Layout';
import { panelSurface } from './Panel';
import { Tappable, type TappableProps } from './Tappable';

export interface ItemRowProps extends Pick<TappableProps, 'role' | 'aria-checked'> {
  title: string;
  lines: string[];
  leading?: ReactNode;
  trailing?: ReactNode;
  /** On an opaque card of its own. */
  isCard?: boolean;
  onPress(): void;
}

export function ItemRow({
  title,
  lines,
  leading,
  trailing,
  isCard,
  onPress,
  ...rest
}: ItemRowProps): ReactElement {
  return (
    <Row gap="none" style={isCard && [panelSurface, styles.card]}>
      <Tappable {...rest} onPress={() => onPress()} style={styles.main}>
        {leading}
        <Column gap="none" grow>
          <Copy variant="heading" numberOfLines={2}>
            {title}
          </Copy>
          {lines.map((line, index) => (
            <Copy key={index} variant="caption" tone="muted" numberOfLines={2}>
              {line}
            </Copy>
          ))}
        </Column>
      </Tappable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, paddingRight: space.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm + 2,
  },
});
