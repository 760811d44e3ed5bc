/** Noto Serif headings over Manrope. */
import type { TextStyle } from 'react-native';

export const fonts = {
  serif: 'NotoSerif-Medium',
  regular: 'Manrope-Regular',
  strong: 'Manrope-SemiBold',
  symbols: 'CuspwrightSymbols',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'] },
  capitals: {
    fontFamily: fonts.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TypeRole = keyof typeof textStyles;
