import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AtlasRow } from '@/components/places/AtlasRow';
import { PlaceSources } from '@/components/places/PlaceSources';
import { Panel, Revealed, Row } from '@/components/ui';
import { withPlace } from '@/core/entry/momentEdits';
import type { ChosenPlace } from '@/core/entry/placeDraft';
import { useAtlasSearch } from '@/hooks/useAtlas';
import type { MomentForm } from '@/hooks/useMomentForm';

import { CoordinateField } from './CoordinateField';
import { ParsedField } from './ParsedField';

const MOST_SUGGESTIONS = 4;
const COORDINATE_WIDTH = 150;

export function PlaceFields({ form }: { form: MomentForm }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { draft, setDraft, reading, attempts } = form;
  const [typed, setTyped] = useState<string | null>(null);
  const matches = useAtlasSearch(typed ?? '', typed !== null).data ?? [];
  const suggestions = typed ? matches.slice(0, MOST_SUGGESTIONS) : [];

  const choose = (place: ChosenPlace): void => {
    // A name that the user has typed for a point is kept.
    const keepsName = Boolean(typed) && !place.zone && !place.clock;
    setDraft((old) => withPlace(old, keepsName ? { ...place, name: old.placeName } : place));
    setTyped(null);
    Keyboard.dismiss();
  };

  return (
    <Revealed when={suggestions.length > 0}>
      <ParsedField
        label={t('entry.place')}
        value={draft.placeName}
        placeholder={t('entry.placeHint')}
        autoCapitalize="words"
        onFocus={() => setTyped(typed ?? '')}
        onChangeText={(placeName) => {
          setTyped(placeName);
          setDraft((old) => ({ ...old, placeName }));
        }}
        problem={reading.placeName.problem}
        insists={attempts > 0}
      />
      {suggestions.length > 0 && (
        <Panel flush>
          {suggestions.map((place) => (
            <AtlasRow key={place.id} place={place} onChoose={choose} />
          ))}
        </Panel>
      )}
      <PlaceSources query={typed ?? ''} draft={draft} onChoose={choose} />
      <Row wrap gap="md" style={styles.coordinates}>
        {(['latitude', 'longitude'] as const).map((axis) => (
          <View key={axis} style={[styles.coordinate, { flexBasis: COORDINATE_WIDTH * fontScale }]}>
            <CoordinateField form={form} axis={axis} />
          </View>
        ))}
      </Row>
    </Revealed>
  );
}

const styles = StyleSheet.create({
  coordinates: { alignItems: 'flex-start', marginTop: 4 },
  coordinate: { flexGrow: 1, flexShrink: 1 },
});
