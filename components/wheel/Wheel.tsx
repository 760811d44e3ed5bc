/** The wheel on screen: tap to select, pinch or double-tap to zoom, drag when zoomed. Zoom changes the viewBox, so it stays sharp. */
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { RoundButton } from '@/components/ui';
import { useSelection } from '@/contexts/selection';
import { chartsOf, layOutInner, type Scene, withOuterRing } from '@/core/wheel/layout';
import type { Point } from '@/core/wheel/marks';
import { drawnAspects, type Highlight } from '@/core/wheel/selection';
import { selectionAt } from '@/core/wheel/tapTargets';
import { underPoint, UNZOOMED, zoomHolding } from '@/core/wheel/zoom';
import { useDoubleTap } from '@/hooks/useDoubleTap';
import { colors, radii, screenPalette, space } from '@/theme';

import { viewBoxOf, WheelDrawing } from './WheelDrawing';

const DOUBLE_TAP_SCALE = 2.4;
const TAP_SLOP = 12;

interface Props {
  scene: Scene;
  highlight: Highlight | null;
  size: number;
  /** The wheel in words, for a screen reader. */
  description: string;
}

export function Wheel({ scene, highlight, size, description }: Props): ReactElement {
  const { t } = useTranslation();
  const { toggle } = useSelection();
  const [zoom, setZoom] = useState(UNZOOMED);
  const isDoubleTap = useDoubleTap();
  const ringCount = chartsOf(scene).length;
  const innerLayout = useMemo(
    () => layOutInner(scene.inner, size, ringCount),
    [scene.inner, size, ringCount],
  );
  const layout = useMemo(() => withOuterRing(innerLayout, scene.outer), [innerLayout, scene.outer]);
  const isZoomed = zoom.scale > 1;

  const inView = (x: number, y: number): Point => ({ x: x / size - 0.5, y: y / size - 0.5 });
  const move = (from: Point, to: Point, factor: number): void =>
    setZoom((old) => zoomHolding(underPoint(old, from), to, old.scale * factor));
  const select = (at: Point): void => {
    const { x, y } = underPoint(zoom, at);
    const { side } = layout.metrics;
    toggle(selectionAt({ x: x * side, y: y * side }, layout, scene, drawnAspects(scene, highlight)));
  };
  const tap = ({ x, y }: Point): void => {
    if (!isDoubleTap({ x, y })) return select(inView(x, y));
    toggle(null);
    move(inView(x, y), inView(x, y), isZoomed ? 0 : DOUBLE_TAP_SCALE);
  };
  const gestures = [
    Gesture.Tap().maxDistance(TAP_SLOP).onEnd(tap),
    Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) =>
      move(inView(focalX, focalY), inView(focalX, focalY), scaleChange),
    ),
    Gesture.Pan()
      .enabled(isZoomed)
      .onChange(({ changeX, changeY }) => move(inView(0, 0), inView(changeX, changeY), 1)),
  ];

  return (
    <View>
      <GestureDetector gesture={Gesture.Simultaneous(...gestures.map((gesture) => gesture.runOnJS(true)))}>
        <View accessible role="img" aria-label={description} collapsable={false} style={styles.overlay}>
          <Svg width={size} height={size} viewBox={viewBoxOf(layout, zoom)}>
            <WheelDrawing layout={layout} scene={scene} highlight={highlight} palette={screenPalette} />
          </Svg>
        </View>
      </GestureDetector>
      {isZoomed && (
        <View style={styles.reset}>
          <RoundButton icon="minimize-2" label={t('wheel.zoomOut')} onPress={() => setZoom(UNZOOMED)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-only' },
  reset: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.sheet,
  },
});
