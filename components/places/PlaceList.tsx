/** The personal atlas, for its tab and for the picker. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/shell/Loaded';
import {
  CardList,
  Column,
  Icon,
  ItemRow,
  listGutters,
  Notice,
  SearchField,
  StatusView,
} from '@/components/ui';
import type { PersonalPlace } from '@/core/records/place';
import { plainClock } from '@/core/time/clock';
import { usePlaces } from '@/hooks/useLibraryQueries';
import { describeClock, formatCoordinates } from '@/i18n/format';

const SOURCE_ICONS = { atlas: 'star', gps: 'crosshair', map: 'map', manual: 'map-pin' } as const;

interface Props {
  onPress(place: PersonalPlace): void;
  trailing?: (place: PersonalPlace) => ReactNode;
  /** Buttons for when there are no places yet. */
  children?: ReactNode;
}

export function PlaceList({ onPress, trailing, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePlaces(search);
  const row = (place: PersonalPlace): ReactElement => (
    <ItemRow
      isCard
      title={place.name}
      lines={[
        formatCoordinates(place),
        place.timezoneId ?? describeClock(plainClock(place.tzOffsetAstro, place.dst)),
      ]}
      leading={<Icon name={SOURCE_ICONS[place.source]} tone="accent" />}
      trailing={trailing?.(place)}
      onPress={() => onPress(place)}
    />
  );
  return (
    <Loaded query={query}>
      {({ records, unreadable }) => (
        <>
          <Column style={listGutters}>
            {(records.length > 0 || search !== '' || query.isPlaceholderData) && (
              <SearchField label={t('places.search')} value={search} onChangeText={setSearch} />
            )}
            {unreadable > 0 && <Notice kind="warning" text={t('list.unreadable', { count: unreadable })} />}
          </Column>
          {records.length > 0 ? (
            <CardList items={records} topKey={search} card={row} />
          ) : (
            <StatusView
              icon="map-pin"
              title={t(search ? 'places.noMatch' : 'places.empty')}
              text={t('places.emptyText')}
            >
              {children}
            </StatusView>
          )}
        </>
      )}
    </Loaded>
  );
}
