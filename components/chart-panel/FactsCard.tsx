/** The information card. It stands below the panel's list, outside its scrolling, so it is always in view. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Column, Copy, Glyph, RoundButton, Row, Strip } from '@/components/ui';
import { useSelection } from '@/contexts/selection';
import { selectionKey } from '@/core/wheel/selection';
import { colors, COLUMN_WIDTH, radii, space } from '@/theme';

import type { Facts } from './facts';

export function FactsCard({ facts: { symbol, title, lines, related = [] } }: { facts: Facts }): ReactElement {
  const { t } = useTranslation();
  const { toggle } = useSelection();
  const [main, ...rest] = lines;
  return (
    <View style={styles.frame}>
      <ScrollView
        key={title}
        role="region"
        aria-label={t('facts.label')}
        style={styles.card}
        contentContainerStyle={styles.content}
      >
        <Row gap="md">
          {symbol && <Glyph name={symbol} size={26} tone="accent" />}
          <Column gap="none" grow aria-live="polite">
            <Copy variant="heading">{title}</Copy>
            <Copy tone="accent">{main}</Copy>
          </Column>
          <RoundButton bare icon="x" tone="muted" label={t('facts.clear')} onPress={() => toggle(null)} />
        </Row>
        {rest.map((line) => (
          <Copy key={line} variant="caption" tone="muted">
            {line}
          </Copy>
        ))}
        {related.length > 0 && (
          <Strip>
            {related.map(({ selection, ...chip }) => (
              <Chip key={selectionKey(selection)} {...chip} onPress={() => toggle(selection)} />
            ))}
          </Strip>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  card: {
    flexGrow: 0,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.sheet,
  },
  content: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
});
