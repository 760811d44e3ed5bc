/** The scrolling body of a screen or a sheet. */
import { createContext, type ReactElement, type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { COLUMN_WIDTH, space } from '@/theme';

const RevealContext = createContext<(view: View) => void>(() => undefined);

interface Props {
  /** Room for two columns. */
  wide?: boolean;
  /** For the small panel beside a wheel. */
  dense?: boolean;
  children: ReactNode;
}

export function Scroller({ wide, dense, children }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const animated = !useReducedMotion();
  const reveal = useCallback(
    (view: View) => {
      if (content.current)
        view.measureLayout(content.current, (_x, y) =>
          scroll.current?.scrollTo({ y: y - space.sm, animated }),
        );
    },
    [animated],
  );
  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, wide && styles.wide, dense && styles.dense]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls its content to the top, clear of the keyboard, each time `when` changes to anything but false or empty. */
export function Revealed({ when, children }: { when: boolean | string; children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (when && view.current) reveal(view.current);
  }, [when, reveal]);
  return (
    <View ref={view} collapsable={false} style={styles.revealed}>
      {children}
    </View>
  );
}

/** A row of chips that scrolls sideways. */
export function Strip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.revealed}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    paddingTop: space.sm,
    gap: space.lg,
  },
  wide: { maxWidth: 2 * COLUMN_WIDTH },
  dense: { paddingTop: space.xs, paddingHorizontal: space.md, gap: space.sm },
  revealed: { gap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
});
