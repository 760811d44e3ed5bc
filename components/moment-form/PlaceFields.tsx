import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlaceSources } from '@/components/places/PlaceSources';
import { type Action, ItemRow, Notice, Panel, Revealed, Row } from '@/components/ui';
import { isSearchable } from '@/core/atlas/query';
import { withPlace } from '@/core/entry/momentEdits';
import { type ChosenPlace, coordinatesOf } from '@/core/entry/placeDraft';
import type { MomentForm } from '@/hooks/useMomentForm';
import { usePlaceSuggestions } from '@/hooks/usePlaceSuggestions';

import { CoordinateField } from './CoordinateField';
import { ParsedField } from './ParsedField';

const COORDINATE_WIDTH = 150;

export function PlaceFields({ form }: { form: MomentForm }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { draft, setDraft, reading, attempts } = form;
  const [typed, setTyped] = useState<string | null>(null);
  const { suggestions, isCurrent } = usePlaceSuggestions(typed);
  const isLooking = isSearchable(typed ?? '') && !coordinatesOf(draft);

  const choose = (place: ChosenPlace): void => {
    setDraft((old) => withPlace(old, place));
    setTyped(null);
    Keyboard.dismiss();
  };
  const keep: Action = {
    label: t('place.keep'),
    onPress: () => {
      setDraft((old) => ({ ...old, locatedAs: '' }));
      setTyped(null);
    },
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
        onSubmitEditing={() => isLooking && isCurrent && suggestions[0] && choose(suggestions[0].place)}
        problem={reading.placeName.problem}
        insists={attempts > 0}
        hint={isLooking ? t(suggestions.length > 0 || !isCurrent ? 'place.choose' : 'place.none') : undefined}
      />
      {suggestions.length > 0 && (
        <Panel flush>
          {suggestions.map(({ id, title, detail, place }) => (
            <ItemRow key={id} title={title} lines={[detail]} onPress={() => choose(place)} />
          ))}
        </Panel>
      )}
      {reading.isRenamed && (
        <Notice
          kind={attempts > 0 ? 'error' : 'warning'}
          text={t('place.renamed', { place: draft.locatedAs })}
          actions={[keep]}
        />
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
