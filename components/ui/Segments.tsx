/** One choice of a few: a gold pill on a track, or with `quiet` a gold underline. It scrolls where they do not fit. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/theme';

import { Copy } from './Copy';
import { Tappable } from './Tappable';

export interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  labelOf(option: Option): string;
  onChange(option: NoInfer<Option>): void;
}

export function Segments<Option extends string | number>({
  label,
  options,
  value,
  labelOf,
  onChange,
  quiet,
}: ChoiceProps<Option> & { quiet?: boolean }): ReactElement {
  const look = quiet ? underlined : filled;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.track, look.track]}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" aria-label={label} style={styles.fill}>
        {options.map((option) => (
          <Tappable
            key={option}
            role="tab"
            aria-selected={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, look.segment]}
          >
            <View style={[styles.face, look.face, option === value && look.chosen]}>
              <Copy variant="control" tone={option !== value ? 'muted' : quiet ? 'accent' : 'onAccent'}>
                {labelOf(option)}
              </Copy>
            </View>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0 },
  fill: { flexGrow: 1, flexDirection: 'row' },
  segment: { flexGrow: 1 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs + 2 },
});

const filled = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.control },
  segment: { padding: 3 },
  face: { borderRadius: radii.pill },
  chosen: { backgroundColor: colors.accent },
});

const underlined = StyleSheet.create({
  track: { marginHorizontal: space.xs },
  segment: { padding: 0 },
  face: { paddingHorizontal: 3, borderBottomWidth: 2, borderColor: colors.hairline },
  chosen: { borderColor: colors.accent },
});
