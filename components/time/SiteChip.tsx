import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SiteSheet } from '@/components/moment-form/MomentSheet';
import { Chip, Row } from '@/components/ui';
import type { Site } from '@/core/records/place';

export function SiteChip({ onChange }: { onChange(site: Site): void }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip icon="map-pin" label={t('stepper.setPlace')} onPress={() => setOpen(true)} />
      {isOpen && <SiteSheet onApply={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The chip, beside some words about the place. */
export function SiteRow({
  onChange,
  children,
}: {
  onChange(site: Site): void;
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap>
      <View style={styles.words}>{children}</View>
      <SiteChip onChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
