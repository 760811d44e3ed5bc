/** Adds a place to the personal atlas, or edits one. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceFields } from '@/components/moment-form/PlaceFields';
import { SaveBar } from '@/components/moment-form/SaveBar';
import { UnfinishedNotice } from '@/components/moment-form/UnfinishedNotice';
import { ZoneFields } from '@/components/moment-form/ZoneFields';
import { MissingScreen } from '@/components/shell/DeadEnds';
import { Loaded } from '@/components/shell/Loaded';
import { Page } from '@/components/shell/Page';
import { Copy, Halves, Panel, Scroller } from '@/components/ui';
import { placeOnlyDraft } from '@/core/entry/momentDraft';
import { withPlace } from '@/core/entry/momentEdits';
import { chosenFromPersonal } from '@/core/entry/placeDraft';
import type { PersonalPlace, PlaceContent } from '@/core/records/place';
import { usePlaces } from '@/hooks/useLibraryQueries';
import { useLibraryWrites } from '@/hooks/useLibraryWrites';
import { useMomentForm } from '@/hooks/useMomentForm';
import { goBack } from '@/hooks/useNavigate';
import { useNowSeconds } from '@/hooks/useTimeAndPlace';
import { placeLabel } from '@/i18n/format';

export function PlaceEntryScreen({ place }: { place?: PersonalPlace }): ReactElement {
  const { t } = useTranslation();
  const nowSeconds = useNowSeconds();
  const { stamp, savePlace } = useLibraryWrites();
  const [origin] = useState(() => place ?? stamp());
  const form = useMomentForm(() => {
    const blank = placeOnlyDraft(nowSeconds());
    return place ? withPlace(blank, chosenFromPersonal(place)) : blank;
  });

  const { moment } = form.reading;
  const content: PlaceContent | null = moment && {
    name: placeLabel(moment),
    latitude: moment.latitude,
    longitude: moment.longitude,
    tzOffsetAstro: moment.tzOffsetAstro,
    dst: moment.dst,
    timezoneId: form.draft.ownClock ? undefined : moment.timezoneId,
    source: form.draft.source,
  };

  return (
    <Page title={t(place ? 'places.editTitle' : 'places.newTitle')} terms={['coordinates', 'zone', 'dst']}>
      <Scroller wide>
        <Panel>
          <Halves>
            <PlaceFields form={form} />
            <ZoneFields form={form} withTime={false} />
          </Halves>
          {content && (
            <Copy variant="caption" tone="muted">
              {t(content.timezoneId ? 'places.follows' : 'places.fixed')}
            </Copy>
          )}
        </Panel>
        <UnfinishedNotice form={form} />
        <SaveBar
          isChanged={form.isChanged}
          onAttempt={form.attempt}
          save={content && (() => savePlace({ ...content, ...stamp(origin) }))}
          onSaved={goBack}
        />
      </Scroller>
    </Page>
  );
}

export function PlaceEditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={usePlaces()}>
      {({ records }) => {
        const place = records.find((record) => record.id === id);
        return place ? <PlaceEntryScreen place={place} /> : <MissingScreen what="place" />;
      }}
    </Loaded>
  );
}
