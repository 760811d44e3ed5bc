import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Copy, ListRow, Panel, RoundButton, Row, Sheet } from '@/components/ui';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { ASPECT_FAMILIES, type AspectFamily, MAX_ORB_DEG } from '@/core/aspects/orbs';
import { space, TOUCH_TARGET } from '@/theme';

const STEP_DEG = 0.5;

function OrbRow({
  family,
  familyName,
  pair,
}: {
  family: AspectFamily;
  familyName: string;
  pair: 'luminary' | 'other';
}): ReactElement {
  const { t } = useTranslation();
  const { customOrbs } = useSettings();
  const change = useChangeSettings();
  const orb = customOrbs[family][pair];
  const set = (value: number): void =>
    change({ customOrbs: { ...customOrbs, [family]: { ...customOrbs[family], [pair]: value } } });
  const name = `${familyName}, ${t(`settings.orbs.${pair}`)}`;
  return (
    <Row gap="xs" style={styles.row}>
      <Copy grow>{t(`settings.orbs.${pair}`)}</Copy>
      <RoundButton
        bare
        icon="minus"
        label={t('settings.orbs.narrower', { name })}
        disabled={orb < STEP_DEG}
        onPress={() => set(orb - STEP_DEG)}
      />
      <Copy variant="figure" tone="accent" centred aria-live="polite" style={styles.orb}>{`${orb}°`}</Copy>
      <RoundButton
        bare
        icon="plus"
        label={t('settings.orbs.wider', { name })}
        disabled={orb > MAX_ORB_DEG - STEP_DEG}
        onPress={() => set(orb + STEP_DEG)}
      />
    </Row>
  );
}

export function CustomOrbs(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const group = (family: AspectFamily): ReactElement => {
    const familyName = family === 'minor' ? t('settings.minorAspects.title') : t(`aspects.${family}.name`);
    return (
      <Panel key={family} flush label={familyName}>
        <OrbRow family={family} familyName={familyName} pair="luminary" />
        <OrbRow family={family} familyName={familyName} pair="other" />
      </Panel>
    );
  };
  return (
    <>
      <ListRow icon="sliders" title={t('settings.orbs.title')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('settings.orbs.title')} onClose={() => setOpen(false)}>
          {ASPECT_FAMILIES.map(group)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md },
  orb: { minWidth: TOUCH_TARGET },
});
