/** The four ways to fill in a place: the atlas, the personal atlas, GPS and the map. */
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonBar, Notice, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/services';
import type { MomentDraft } from '@/core/entry/momentDraft';
import { chosenFromPersonal, type ChosenPlace, coordinatesOf } from '@/core/entry/placeDraft';
import { usePointNaming } from '@/hooks/useAtlas';
import { useTask } from '@/hooks/useTask';
import type { LocationResult } from '@/services/location';
import { colors, radii } from '@/theme';

import { AtlasSheet } from './AtlasSheet';
import { MapSheet } from './MapSheet';
import { PlaceList } from './PlaceList';

/** About a minute of arc, which can move the angles by as much. */
const ROUGH_METRES = 2000;

function GpsNotice({ result }: { result: LocationResult }): ReactElement {
  const { t } = useTranslation();
  if (result.outcome !== 'found') return <Notice kind="error" text={t(`gps.${result.outcome}`)} />;
  const { accuracyMetres } = result;
  return (
    <Notice
      kind={accuracyMetres !== null && accuracyMetres > ROUGH_METRES ? 'warning' : 'success'}
      text={
        accuracyMetres === null ? t('gps.noAccuracy') : t('gps.found', { metres: Math.ceil(accuracyMetres) })
      }
    />
  );
}

interface Props {
  /** What the user has typed as the place's name. */
  query: string;
  draft: MomentDraft;
  onChoose(place: ChosenPlace): void;
}

export function PlaceSources({ query, draft, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { locate } = useServices();
  const namePoint = usePointNaming();
  const [sheet, setSheet] = useState<'atlas' | 'personal' | 'map' | null>(null);

  // A reading can take many seconds. It must not overwrite coordinates that were set in the meantime.
  const coordinates = useRef('');
  useEffect(() => {
    coordinates.current = draft.latitudeText + draft.longitudeText;
  });
  const gps = useTask(async () => {
    const before = coordinates.current;
    const result = await locate();
    const place = result.outcome === 'found' && (await namePoint(result, 'gps'));
    if (coordinates.current !== before) return null;
    if (place) onChoose(place);
    return result;
  });

  const onClose = (): void => setSheet(null);
  const choose = (place: ChosenPlace): void => {
    gps.reset();
    onChoose(place);
    onClose();
  };
  return (
    <>
      <ButtonBar
        role="toolbar"
        style={styles.bar}
        items={[
          { icon: 'globe', label: t('place.atlas'), onPress: () => setSheet('atlas') },
          { icon: 'star', label: t('place.personal'), onPress: () => setSheet('personal') },
          { icon: 'crosshair', label: t('place.gps'), onPress: gps.run },
          { icon: 'map', label: t('place.map'), onPress: () => setSheet('map') },
        ]}
      />
      {gps.isRunning && <Notice text={t('gps.reading')} />}
      {gps.result && (gps.result.outcome !== 'found' || draft.source === 'gps') && (
        <GpsNotice result={gps.result} />
      )}
      {sheet === 'atlas' && <AtlasSheet initialQuery={query} onChoose={choose} onClose={onClose} />}
      {sheet === 'map' && <MapSheet start={coordinatesOf(draft)} onChoose={choose} onClose={onClose} />}
      {sheet === 'personal' && (
        <Sheet tall title={t('places.title')} onClose={onClose}>
          <PlaceList onPress={(place) => choose(chosenFromPersonal(place))} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.md, backgroundColor: colors.veil },
});
