import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Copy, Glyph, Row, type TableCell } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { elementOf, signOf } from '@/core/chart/zodiac';
import { formatInSign } from '@/core/text/figures';
import { formatPosition } from '@/i18n/format';

/** On a narrower phone the sign's glyph stands without its name. */
const NAMES_FROM_WIDTH = 380;

/** A longitude in a list's row: 24°05′ ♊ Gemini. */
export function Longitude({ longitude }: { longitude: number }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { showSeconds } = useSettings();
  const sign = signOf(longitude);
  return (
    <Row gap="xs">
      <Copy variant="figure">{formatInSign(longitude, showSeconds)}</Copy>
      <Glyph name={sign} size={15} tone={elementOf(sign)} />
      {Math.min(width, height) >= NAMES_FROM_WIDTH && (
        <Copy variant="caption" tone="muted" style={styles.sign}>
          {t(`signs.${sign}`)}
        </Copy>
      )}
    </Row>
  );
}

/** A longitude in a table. */
export function longitudeCell(longitude: number, withSeconds: boolean, prefix: string = ''): TableCell {
  const sign = signOf(longitude);
  return {
    text: prefix + formatPosition(longitude, withSeconds),
    content: (
      <>
        {`${prefix}${formatInSign(longitude, withSeconds)} `}
        <Glyph name={sign} size={13} tone={elementOf(sign)} />
      </>
    ),
  };
}

const styles = StyleSheet.create({
  sign: { minWidth: 64 },
});
