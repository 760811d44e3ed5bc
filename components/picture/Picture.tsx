/** The exported picture, mounted off the screen at its full size in pixels. */
import { type ReactElement, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';

import { viewBoxOf, WheelDrawing } from '@/components/wheel/WheelDrawing';
import { layOutWheel, type Scene } from '@/core/wheel/layout';
import { t } from '@/i18n';
import { describeFrame, dotted } from '@/i18n/format';
import { pictureSidePoints } from '@/services/capture';
import { fonts, type WheelPalette } from '@/theme';

export interface PictureProps {
  scene: Scene;
  kind: string;
  captions: { name: string; lines: string[] }[];
  palette: WheelPalette;
  onDrawn(view: View): void;
}

/** The wheel is laid out as on a tablet of this size, and then enlarged. */
const WHEEL_POINTS = 720;

export function Picture({ scene, kind, captions, palette, onDrawn }: PictureProps): ReactElement {
  const view = useRef<View>(null);
  const side = pictureSidePoints();
  const percent = side / 100;
  const layout = layOutWheel(scene, WHEEL_POINTS);

  const line = (
    text: string,
    size: number,
    color: string,
    fontFamily: string = fonts.regular,
  ): ReactElement => (
    <Text
      key={text}
      allowFontScaling={false}
      style={{ color, fontFamily, fontSize: size * percent, lineHeight: 1.4 * size * percent }}
    >
      {text}
    </Text>
  );
  // Android cannot capture a view until a frame after it has been laid out.
  const report = (): void => void requestAnimationFrame(() => view.current && onDrawn(view.current));

  return (
    <View aria-hidden style={[styles.offScreen, { left: -2 * side }]}>
      <View
        ref={view}
        collapsable={false}
        onLayout={report}
        style={{
          width: side,
          height: side,
          padding: 3 * percent,
          gap: percent,
          backgroundColor: palette.background,
        }}
      >
        <View style={[styles.row, { gap: 3 * percent }]}>
          {captions.map(({ name, lines }, ring) => (
            <View key={ring} style={styles.fill}>
              {line(
                name,
                captions.length > 1 ? 2.2 : 2.8,
                ring > 0 && scene.outer ? palette.outerBody : palette.body,
                fonts.serif,
              )}
              {lines.map((text) => line(text, 1.35, palette.minorFigure))}
            </View>
          ))}
        </View>
        <View style={styles.fill}>
          <Svg width="100%" height="100%" viewBox={viewBoxOf(layout)}>
            <WheelDrawing layout={layout} scene={scene} highlight={null} palette={palette} />
          </Svg>
        </View>
        <View style={styles.row}>
          <View style={styles.fill}>
            {line(dotted(kind, describeFrame(scene.inner)), 1.35, palette.minorFigure)}
          </View>
          {line(t('common.appName'), 1.35, palette.axis, fonts.serif)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
