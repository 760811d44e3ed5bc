import { regionOf } from '@/core/atlas/place';
import { isSearchable } from '@/core/atlas/query';
import { uniqueBy } from '@/core/collections';
import { chosenFromAtlas, chosenFromPersonal, type ChosenPlace } from '@/core/entry/placeDraft';
import { t } from '@/i18n';

import { useAtlasSearch } from './useAtlas';
import { usePlaces } from './useLibraryQueries';

const MOST = { personal: 2, all: 4 };

interface Suggestion {
  id: string | number;
  title: string;
  detail: string;
  place: ChosenPlace;
}

/** The user's own places first, then the atlas's. Null, before the field is touched, leaves the atlas closed. */
export function usePlaceSuggestions(typed: string | null): { suggestions: Suggestion[]; isCurrent: boolean } {
  const query = typed ?? '';
  const atlas = useAtlasSearch(query, typed !== null);
  const personal = usePlaces(query, isSearchable(query));
  const all: Suggestion[] = [
    ...(personal.data?.records ?? []).slice(0, MOST.personal).map((own) => ({
      id: own.id,
      title: own.name,
      detail: t('place.personal'),
      place: chosenFromPersonal(own),
    })),
    ...(atlas.data ?? []).map((town) => ({
      id: town.id,
      title: town.name,
      detail: regionOf(town),
      place: chosenFromAtlas(town),
    })),
  ];
  const distinct = uniqueBy(all, ({ place }) => [place.name, place.latitude, place.longitude].join());
  return {
    suggestions: isSearchable(query) ? distinct.slice(0, MOST.all) : [],
    isCurrent: !atlas.isFetching && !personal.isFetching,
  };
}
