/** Line icons and astrological symbols. Both are decoration: the words stand beside them, or in a label. */
import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { symbolCharacter, type SymbolName } from '@/core/wheel/marks';
import { colors, fonts, type TextTone } from '@/theme';

import { toneStyles } from './Copy';

export type IconName = ComponentProps<typeof Feather>['name'];

interface Props<Name> {
  name: Name;
  size?: number;
  tone?: TextTone;
}

export function Icon({ name, size = 20, tone = 'text' }: Props<IconName>): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}

export function Glyph({ name, size = 18, tone = 'text' }: Props<SymbolName>): ReactElement {
  return (
    <Text aria-hidden style={[styles.glyph, toneStyles[tone], { fontSize: size }]}>
      {symbolCharacter(name)}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fonts.symbols },
});
