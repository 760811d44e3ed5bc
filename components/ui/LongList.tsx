/** Recycling lists, with the app's gutters. */
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { useIsWide } from './Layout';

/** Our lists are replaced as a whole, by a search or a sort, so there is no row to hold in place. */
const NOT_ANCHORED = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to its top whenever this changes. */
  topKey?: unknown;
}

export function LongList<Item>({ topKey, ...props }: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [topKey]);
  return (
    <FlashList
      ref={list}
      testID="list"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NOT_ANCHORED}
      contentContainerStyle={styles.content}
      tabIndex={0}
      {...props}
    />
  );
}

interface CardListProps<Item> extends Pick<
  Props<Item>,
  'topKey' | 'drawDistance' | 'onEndReached' | 'onEndReachedThreshold'
> {
  items: Item[];
  card(item: Item): ReactElement;
}

/** Records as cards: in two columns where there is room. */
export function CardList<Item extends { id: string }>({
  items,
  card,
  ...props
}: CardListProps<Item>): ReactElement {
  return (
    <LongList
      {...props}
      data={items}
      numColumns={useIsWide() ? 2 : 1}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{card(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.lg },
  cell: { padding: space.xs },
  gutters: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

/** For what stands above or below a list. */
export const listGutters = styles.gutters;
