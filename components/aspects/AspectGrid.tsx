/** The aspect grid. One overlay takes the taps; the list beside it gives a screen reader the same aspects. */
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { Marks } from '@/components/wheel/Marks';
import { useSelection } from '@/contexts/selection';
import { useSettings } from '@/contexts/settings';
import { aspectingPoints } from '@/core/aspects/aspects';
import { aspectRulesFor } from '@/core/records/settings';
import { cellAt, type GridCell, layOutGrid } from '@/core/wheel/grid';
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
  const edge = layout.cellSide - CELL_GAP - 8;
  const squares = (cells: GridCell[]): string =>
    cells
      .map(({ x, y }) => `M${x + 4} ${y}h${edge}q4 0 4 4v${edge}q0 4-4 4h${-edge}q-4 0-4-4v${-edge}q0-4 4-4z`)
      .join('');

  return (
    <View>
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
              <Path d={squares(layout.cells.filter(({ aspect }) => !aspect))} fill={colors.sheet} />
              <Path d={squares(layout.cells.filter(({ aspect }) => aspect))} fill={colors.control} />
              <Path
                d={squares(layout.cells.filter(({ aspect }) => aspect && isSelected(selectAspect(aspect))))}
                fill={colors.accentWash}
                stroke={colors.accent}
              />
              <Marks marks={layout.marks} palette={screenPalette} />
            </Svg>
          </View>
        </GestureDetector>
      </ScrollView>
      {layout.width > width + 1 && (
        <View aria-hidden style={styles.margin}>
          <Svg width={layout.margin.width} height={layout.height}>
            <Marks marks={layout.margin.marks} palette={screenPalette} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  margin: { position: 'absolute', backgroundColor: colors.page, pointerEvents: 'none' },
  overlay: { pointerEvents: 'box-only' },
});
