/** Labelled icons along an edge of the screen: the tab bar, and a chart's toolbar. With large text it scrolls. */
import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, space } from '@/theme';

import type { Action } from './Buttons';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface BarItem extends Action {
  icon: IconName;
  selected?: boolean;
}

interface Props {
  role: 'tablist' | 'toolbar';
  items: BarItem[];
  upright?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ButtonBar({ role, items, upright, style }: Props): ReactElement {
  return (
    <View style={[styles.bar, style]}>
      <ScrollView
        horizontal={!upright}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.fill}
      >
        <View role={role} style={[styles.fill, upright ? styles.upright : styles.level]}>
          {items.map(({ icon, label, selected, onPress }) => (
            <Tappable
              key={label}
              role={role === 'tablist' ? 'tab' : 'button'}
              aria-label={label}
              aria-selected={selected}
              onPress={() => onPress()}
              style={[styles.item, !upright && styles.fill]}
            >
              <View style={[styles.disc, selected && styles.selected]}>
                <Icon name={icon} tone={selected === false ? 'muted' : 'accent'} />
              </View>
              <Copy variant="tab" tone={selected ? 'accent' : 'muted'}>
                {label}
              </Copy>
            </Tappable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, overflow: 'hidden' },
  fill: { flexGrow: 1 },
  level: { flexDirection: 'row' },
  upright: { justifyContent: 'center', gap: space.md, paddingHorizontal: space.sm },
  item: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: space.xs + 2 },
  disc: { paddingHorizontal: space.sm + 2, paddingVertical: space.xs, borderRadius: radii.pill },
  selected: { backgroundColor: colors.accentWash },
});
