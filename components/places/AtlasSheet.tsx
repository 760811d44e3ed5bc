/** Atlas Search. It is a sheet over the form, so that what was typed there stays. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/shell/Loaded';
import {
  Column,
  listGutters,
  LongList,
  Notice,
  RoundButton,
  SearchField,
  Sheet,
  StatusView,
} from '@/components/ui';
import { type AtlasPlace, fullNameOf } from '@/core/atlas/place';
import { isSearchable } from '@/core/atlas/query';
import type { ChosenPlace } from '@/core/entry/placeDraft';
import type { PersonalPlace } from '@/core/records/place';
import { useAtlasSearch } from '@/hooks/useAtlas';
import { usePlaces } from '@/hooks/useLibraryQueries';
import { useLibraryWrites } from '@/hooks/useLibraryWrites';
import { useTask } from '@/hooks/useTask';
import { useZones } from '@/hooks/useZones';
import { describeFailure } from '@/i18n/format';

import { AtlasRow } from './AtlasRow';

export interface PlacePickerProps {
  onChoose(place: ChosenPlace): void;
  onClose(): void;
}

export function AtlasSheet({
  initialQuery = '',
  onChoose,
  onClose,
}: PlacePickerProps & { initialQuery?: string }): ReactElement {
  const { t } = useTranslation();
  const zones = useZones();
  const [query, setQuery] = useState(initialQuery);
  const search = useAtlasSearch(query);
  const personal = usePlaces().data?.records;
  const { stamp, savePlace, removePlace } = useLibraryWrites();

  const starredAs = (place: AtlasPlace): PersonalPlace | undefined =>
    personal?.find(
      ({ name, latitude, longitude }) =>
        name === fullNameOf(place) && latitude === place.latitude && longitude === place.longitude,
    );
  const star = useTask((place: AtlasPlace) => {
    const starred = starredAs(place);
    if (starred) return removePlace(starred.id);
    const { latitude, longitude, timezoneId } = place;
    const tzOffsetAstro = zones.proposalFor(place)?.clocks[0].tzOffsetAstro ?? 0;
    return savePlace({
      ...stamp(),
      name: fullNameOf(place),
      latitude,
      longitude,
      timezoneId,
      tzOffsetAstro,
      dst: false,
      source: 'atlas',
    });
  });

  const row = ({ item }: { item: AtlasPlace }): ReactElement => (
    <AtlasRow place={item} onChoose={onChoose}>
      <RoundButton
        bare
        icon="star"
        checked={starredAs(item) !== undefined}
        label={t('atlas.star', { name: item.name })}
        onPress={() => star.run(item)}
      />
    </AtlasRow>
  );
  const state = isSearchable(query) && !search.isPlaceholderData ? 'none' : 'start';
  return (
    <Sheet tall title={t('atlas.title')} onClose={onClose}>
      <Column style={listGutters}>
        <SearchField autoFocus label={t('atlas.search')} value={query} onChangeText={setQuery} />
        {star.error && <Notice kind="error" text={describeFailure(star.error)} />}
      </Column>
      <Loaded query={search}>
        {(places) =>
          places.length > 0 ? (
            <LongList data={places} topKey={places} renderItem={row} />
          ) : (
            <StatusView icon="globe" title={t(`atlas.${state}.title`)} text={t(`atlas.${state}.text`)} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
