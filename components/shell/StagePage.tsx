/**
 * A square drawing that is always wholly in view, and a panel: below it in portrait, beside it in landscape.
 * Both layouts are one tree, so turning the phone loses no state.
 */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, wheelSizeWithin } from '@/core/wheel/layout';

import { Header, type HeaderProps } from './Header';
import { PageFrame } from './Page';

/** The most of the screen's longer side that the drawing takes. */
const STAGE_SHARE = 0.6;

interface Props {
  header: HeaderProps;
  stage(size: number): ReactNode;
  children: ReactNode;
}

export function StagePage({ header, stage, children }: Props): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const isLandscape = width > height;
  const size = isLandscape
    ? wheelSizeWithin(STAGE_SHARE * width, height)
    : wheelSizeWithin(width, STAGE_SHARE * height);
  const stageWidth = size + 2 * SCREEN_MARGIN;

  return (
    <PageFrame>
      <View style={[styles.fill, isLandscape && { paddingLeft: stageWidth }]}>
        <Header {...header} />
        <View testID="stage" style={[styles.stage, isLandscape && [styles.beside, { width: stageWidth }]]}>
          {stage(size)}
        </View>
        <View testID="panel" style={styles.fill}>
          {children}
        </View>
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { alignItems: 'center', justifyContent: 'center' },
  beside: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
