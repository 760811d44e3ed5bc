/** The five tabs: along the bottom in portrait, and down the left in landscape, where height is scarce. */
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonBar } from '@/components/ui';
import { keysOf } from '@/core/collections';

const TAB_ICONS = {
  index: 'disc',
  sky: 'moon',
  study: 'book-open',
  places: 'map-pin',
  settings: 'sliders',
} as const;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const edge = width > height ? 'left' : 'bottom';

  const bar = ({ state, navigation }: BottomTabBarProps): ReactElement => (
    <ButtonBar
      role="tablist"
      upright={edge === 'left'}
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingTop: edge === 'left' ? insets.top : 0,
      }}
      items={keysOf(TAB_ICONS).map((name) => ({
        icon: TAB_ICONS[name],
        label: t(`tabs.${name}`),
        selected: state.routes[state.index].name === name,
        onPress: () => navigation.navigate(name),
      }))}
    />
  );
  return (
    // The bar takes up the inset on its own edge.
    <SafeAreaInsetsContext value={{ ...insets, [edge]: 0 }}>
      <Tabs tabBar={bar} screenOptions={{ headerShown: false, tabBarPosition: edge }} />
    </SafeAreaInsetsContext>
  );
}
