/** The aspect grid. One overlay takes the taps; the list beside it gives a screen reader the same aspects. */
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Rect } from 'react-native-svg';

import { Marks } from '@/components/wheel/Marks';
import { useSelection } from '@/contexts/selection';
import { useSettings } from '@/contexts/settings';
import { aspectingPoints } from '@/core/aspects/aspects';
import { aspectRulesFor } from '@/core/records/settings';
import { cellAt, layOutGrid } from '@/core/wheel/grid';
import { chartsOf, type Scene } from '@/core/wheel/layout';
import { selectAspect } from '@/core/wheel/selection';
import { colors, screenPalette } from '@/theme';

const CELL_GAP = 1.5;

export function AspectGrid({ scene, width }: { scene: Scene; width: number }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { isSelected, toggle } = useSelection();
  const layout = useMemo(() => {
    const [inner, outer] = chartsOf(scene).map(({ positions }) =>
      aspectingPoints(positions, aspectRulesFor(settings)).map(({ body }) => body),
    );
    return layOutGrid(scene.aspects, width, inner, outer);
  }, [scene, settings, width]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(layout.cellSide / 3)
    .onEnd((point) => {
      const aspect = cellAt(layout, point)?.aspect;
      toggle(aspect ? selectAspect(aspect) : null);
    });
  const side = layout.cellSide - CELL_GAP;

  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroll}>
      <GestureDetector gesture={tap} touchAction="manipulation">
        <View
          accessible
          role="img"
          aria-label={t('grid.label', { count: scene.aspects.length })}
          collapsable={false}
          style={styles.overlay}
        >
          <Svg width={layout.width} height={layout.height}>
            {layout.cells.map(({ x, y, aspect, marks }, index) => (
              <G key={index}>
                <Rect
                  {...{ x, y, width: side, height: side, rx: side / 7 }}
                  fill={aspect ? colors.control : colors.sheet}
                  stroke={aspect && isSelected(selectAspect(aspect)) ? colors.accent : 'none'}
                />
                <Marks marks={marks} palette={screenPalette} />
              </G>
            ))}
            <Marks marks={layout.headings} palette={screenPalette} />
          </Svg>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  overlay: { pointerEvents: 'box-only' },
});
