import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Copy, Glyph, Row } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { ASPECT_ANGLES_DEG, familyOf } from '@/core/aspects/orbs';
import { aspectRulesFor } from '@/core/records/settings';
import { space } from '@/theme';

export function AspectLegend(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Column gap="xs">
      <Row wrap gap="xs" style={styles.entries}>
        {aspectRulesFor(settings).types.map((type) => (
          <Row key={type} gap="xs">
            <Glyph name={type} size={13} tone={familyOf(type)} />
            <Copy variant="caption">{`${t(`aspects.${type}.name`)} ${ASPECT_ANGLES_DEG[type]}°`}</Copy>
          </Row>
        ))}
      </Row>
      <Copy variant="caption" tone="muted" centred>
        {t('grid.legend', { orbs: t(`orbSets.${settings.orbSet}.name`) })}
      </Copy>
    </Column>
  );
}

const styles = StyleSheet.create({
  entries: { justifyContent: 'center', columnGap: space.md },
});
