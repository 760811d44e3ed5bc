/** Map Pick. Pasted coordinates work with or without the map. */
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ParsedField } from '@/components/moment-form/ParsedField';
import {
  Column,
  Notice,
  PillButton,
  RoundButton,
  Scroller,
  Sheet,
  StatusView,
  useIsWide,
} from '@/components/ui';
import { useServices } from '@/contexts/services';
import type { Coordinates } from '@/core/math/globe';
import { parseCoordinatePair } from '@/core/parse/coordinates';
import { formatDecimal } from '@/core/text/figures';
import { GREENWICH } from '@/core/zones/site';
import { usePointNaming } from '@/hooks/useAtlas';
import { useTask } from '@/hooks/useTask';
import { describeFailure, formatCoordinates } from '@/i18n/format';
import { colors, radii, space } from '@/theme';

import type { PlacePickerProps } from './AtlasSheet';

function pairText({ latitude, longitude }: Coordinates): string {
  return `${formatDecimal(latitude, 5)}, ${formatDecimal(longitude, 5)}`;
}

export function MapSheet({
  start,
  onChoose,
  onClose,
}: PlacePickerProps & { start: Coordinates | null }): ReactElement {
  const { t } = useTranslation();
  const { MapView, watchConnection, openInBrowser, readClipboard } = useServices();
  const namePoint = usePointNaming();
  const [pin, setPin] = useState(start ?? GREENWICH);
  const [text, setText] = useState(start ? pairText(start) : '');
  const [insists, setInsists] = useState(false);
  const [isOnline, setOnline] = useState(true);
  const fail = useCallback(() => setOnline(false), []);
  useEffect(() => watchConnection(setOnline), [watchConnection]);

  const typed = parseCoordinatePair(text);
  const type = (changed: string): void => {
    setText(changed);
    setPin(parseCoordinatePair(changed).value ?? pin);
  };
  const task = useTask((work: () => Promise<unknown>) => work());
  const confirm = (): void =>
    typed.problem ? setInsists(true) : task.run(async () => onChoose(await namePoint(typed.value, 'map')));
  const external = `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(pairText(pin))}`;

  return (
    <Sheet tall title={t('map.title')} onClose={onClose}>
      <Column grow gap="none" style={useIsWide() && styles.beside}>
        <View style={styles.map}>
          {MapView && isOnline ? (
            <MapView pin={pin} onMove={(moved) => type(pairText(moved))} onFail={fail} />
          ) : (
            <StatusView icon="wifi-off" title={t('map.offline')} />
          )}
        </View>
        <Column grow>
          <Scroller>
            <ParsedField
              label={t('map.coordinates')}
              value={text}
              onChangeText={type}
              keyboardType="numbers-and-punctuation"
              problem={typed.problem}
              insists={insists}
              hint={typed.problem ? t('map.hint') : formatCoordinates(typed.value)}
              trailing={
                <RoundButton
                  bare
                  icon="clipboard"
                  tone="accent"
                  label={t('common.paste')}
                  onPress={() => task.run(async () => type(await readClipboard()))}
                />
              }
            />
            {task.error && <Notice kind="error" text={describeFailure(task.error)} />}
            <PillButton label={t('map.confirm')} onPress={confirm} />
            <PillButton
              kind="secondary"
              icon="external-link"
              label={t('map.external')}
              onPress={() => task.run(() => openInBrowser(external))}
            />
          </Scroller>
        </Column>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  map: {
    flex: 1.2,
    margin: space.md,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
