/** The Personal Atlas tab. */
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/shell/Page';
import { Confirmation, PillButton, RoundButton, Sheet } from '@/components/ui';
import type { PersonalPlace } from '@/core/records/place';
import { useLibraryWrites } from '@/hooks/useLibraryWrites';
import { useUndoableRemoval } from '@/hooks/useUndoableRemoval';

import { PlaceList } from './PlaceList';

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const { removePlace, savePlace } = useLibraryWrites();
  const remove = useUndoableRemoval(removePlace, savePlace);
  const [doomed, setDoomed] = useState<PersonalPlace | null>(null);
  const close = (): void => setDoomed(null);
  const add = (): void => router.navigate('/place/new');

  return (
    <Page
      isTab
      title={t('tabs.places')}
      actions={<PillButton icon="plus" label={t('common.add')} onPress={add} />}
    >
      <PlaceList
        onPress={({ id }) => router.navigate(`/place/${encodeURIComponent(id)}`)}
        trailing={(place) => (
          <RoundButton
            bare
            icon="trash-2"
            tone="muted"
            label={t('common.deleteNamed', { name: place.name })}
            onPress={() => setDoomed(place)}
          />
        )}
      >
        <PillButton kind="secondary" label={t('places.add')} onPress={add} />
      </PlaceList>
      {doomed && (
        <Sheet title={t('common.askDelete', { name: doomed.name })} onClose={close}>
          <Confirmation
            text={t('places.deleteText')}
            confirm={{ label: t('common.delete'), onPress: () => remove(doomed) }}
            onClose={close}
          />
        </Sheet>
      )}
    </Page>
  );
}
