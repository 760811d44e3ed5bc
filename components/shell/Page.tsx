/** The frame of every screen: the backdrop, the safe area, and room for the keyboard. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { Backdrop } from './Backdrop';
import { Header, type HeaderProps } from './Header';

export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Backdrop />
      <View
        style={[
          styles.content,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Page({ children, ...header }: HeaderProps & { children: ReactNode }): ReactElement {
  return (
    <PageFrame>
      <Header {...header} />
      {children}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
});
