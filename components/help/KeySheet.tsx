/** The key: a screen's own terms, and every glyph. It defines; it never interprets. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Copy, Glyph, listGutters, Row, Scroller, Segments, Sheet } from '@/components/ui';
import { ASPECT_ANGLES_DEG, ASPECT_TYPES, familyOf } from '@/core/aspects/orbs';
import { ALL_POINTS } from '@/core/chart/points';
import { elementOf, SIGNS } from '@/core/chart/zodiac';
import { keysOf } from '@/core/collections';
import type { glossary } from '@/i18n/en/glossary';
import { describeSign, pointName } from '@/i18n/format';
import { colors, radii, space, TOUCH_TARGET } from '@/theme';

export type Term = keyof typeof glossary;

function Entry({
  name,
  meaning,
  children,
}: {
  name: string;
  meaning: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="md" style={styles.entry}>
      <View style={styles.tile}>{children}</View>
      <Column gap="none" grow>
        <Copy variant="strong">{name}</Copy>
        <Copy tone="muted">{meaning}</Copy>
      </Column>
    </Row>
  );
}

export function KeySheet({ terms, onClose }: { terms: readonly Term[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const tabs = {
    terms: () =>
      terms.map((term) => (
        <Entry key={term} name={t(`glossary.${term}.name`)} meaning={t(`glossary.${term}.meaning`)}>
          <Copy variant="control" tone="accent">
            {t(`glossary.${term}.mark`)}
          </Copy>
        </Entry>
      )),
    points: () =>
      ALL_POINTS.map((point) => (
        <Entry key={point} name={pointName(point)} meaning={t(`pointFacts.${point}`)}>
          <Glyph name={point} size={22} tone="accent" />
        </Entry>
      )),
    signs: () =>
      SIGNS.map((sign) => (
        <Entry key={sign} name={t(`signs.${sign}`)} meaning={describeSign(sign)}>
          <Glyph name={sign} size={22} tone={elementOf(sign)} />
        </Entry>
      )),
    aspects: () =>
      ASPECT_TYPES.map((type) => (
        <Entry
          key={type}
          name={t(`aspects.${type}.name`)}
          meaning={t('help.aspect', {
            angle: ASPECT_ANGLES_DEG[type],
            line: t(`help.lines.${familyOf(type)}`),
          })}
        >
          <Glyph name={type} size={20} tone={familyOf(type)} />
        </Entry>
      )),
  } satisfies Record<string, () => ReactNode>;
  const [tab, setTab] = useState<keyof typeof tabs>('terms');

  return (
    <Sheet tall title={t('help.title')} onClose={onClose}>
      <View style={listGutters}>
        <Segments
          label={t('help.title')}
          options={keysOf(tabs)}
          value={tab}
          labelOf={(name) => t(`help.tabs.${name}`)}
          onChange={setTab}
        />
      </View>
      <Scroller key={tab}>{tabs[tab]()}</Scroller>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
  tile: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.secondaryWash,
  },
});
