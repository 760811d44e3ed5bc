import type { ReactElement, ReactNode } from 'react';

import { ItemRow } from '@/components/ui';
import { type AtlasPlace, regionOf } from '@/core/atlas/place';
import { chosenFromAtlas, type ChosenPlace } from '@/core/entry/placeDraft';
import { MINUS } from '@/core/text/figures';
import { dotted } from '@/i18n/format';

interface Props {
  place: AtlasPlace;
  onChoose(place: ChosenPlace): void;
  /** The star. A row that has one also gives the coordinates and the zone. */
  children?: ReactNode;
}

export function AtlasRow({ place, onChoose, children }: Props): ReactElement {
  const decimals = [place.latitude, place.longitude]
    .map((degrees) => degrees.toFixed(2).replace('-', MINUS))
    .join(', ');
  const lines = children ? [regionOf(place), dotted(decimals, place.timezoneId)] : [regionOf(place)];
  return (
    <ItemRow
      title={place.name}
      lines={lines}
      trailing={children}
      onPress={() => onChoose(chosenFromAtlas(place))}
    />
  );
}
