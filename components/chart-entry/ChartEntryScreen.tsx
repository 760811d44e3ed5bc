/** Chart Entry: a new chart, or an edit of the one given. */
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ParsedField } from '@/components/moment-form/ParsedField';
import { PlaceFields } from '@/components/moment-form/PlaceFields';
import { SaveBar } from '@/components/moment-form/SaveBar';
import { UnfinishedNotice } from '@/components/moment-form/UnfinishedNotice';
import { WhenFields } from '@/components/moment-form/WhenFields';
import { ZoneFields } from '@/components/moment-form/ZoneFields';
import { Page } from '@/components/shell/Page';
import { Halves, Panel, Scroller, useIsWide } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { BLANK_MOMENT, draftOfMoment } from '@/core/entry/momentDraft';
import { parseName, parseNotes, parseTags } from '@/core/parse/details';
import type { Chart } from '@/core/records/chart';
import { defaultView } from '@/core/records/settings';
import { useLibraryWrites } from '@/hooks/useLibraryWrites';
import { useMomentForm } from '@/hooks/useMomentForm';
import { chartPath } from '@/hooks/useNavigate';

import { type DetailsDraft, DetailsFields } from './DetailsFields';

export function ChartEntryScreen({ chart }: { chart?: Chart }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const isWide = useIsWide();
  const { stamp, saveChart } = useLibraryWrites();
  const [origin] = useState(() => chart ?? { ...defaultView(settings), ...stamp() });
  const form = useMomentForm(() => (chart ? draftOfMoment(chart) : BLANK_MOMENT));
  const [initial] = useState<DetailsDraft>({
    name: chart?.name ?? '',
    notes: chart?.notes ?? '',
    tagsText: chart?.tags.join(', ') ?? '',
    rating: chart?.rating,
  });
  const [details, setDetails] = useState(initial);
  const change = (changed: Partial<DetailsDraft>): void => setDetails((old) => ({ ...old, ...changed }));

  const { moment } = form.reading;
  const name = parseName(details.name);
  const notes = parseNotes(details.notes);
  const tags = parseTags(details.tagsText);
  const isComplete = moment && !name.problem && !notes.problem && !tags.problem;
  const content = isComplete
    ? { ...moment, name: name.value, notes: notes.value, tags: tags.value, rating: details.rating }
    : null;

  // In two columns the zone must still end next to Save, which confirms it.
  const detailsFields = <DetailsFields details={details} onChange={change} />;

  return (
    <Page
      title={t(chart ? 'entry.editTitle' : 'entry.newTitle')}
      terms={[
        'zone',
        'dst',
        'universalTime',
        'localMeanTime',
        'oldStyle',
        'unknownTime',
        'coordinates',
        'rodden',
      ]}
    >
      <Scroller wide>
        <Panel>
          <Halves>
            <>
              <ParsedField
                label={t('record.name')}
                autoCapitalize="words"
                value={details.name}
                onChangeText={(text) => change({ name: text })}
                problem={name.problem}
                insists={form.attempts > 0}
              />
              <WhenFields isBirth form={form} />
              {isWide && detailsFields}
            </>
            <>
              <PlaceFields form={form} />
              <ZoneFields form={form} />
              {!isWide && detailsFields}
            </>
          </Halves>
        </Panel>
        <UnfinishedNotice
          form={form}
          others={{
            [t('record.name')]: name.problem,
            [t('record.notes')]: notes.problem,
            [t('record.tags')]: tags.problem,
          }}
        />
        <SaveBar
          isChanged={form.isChanged || JSON.stringify(details) !== JSON.stringify(initial)}
          onAttempt={form.attempt}
          save={content && (() => saveChart({ ...origin, ...content, ...stamp(origin) }))}
          onSaved={() => router.dismissTo(chartPath(origin.id))}
        />
      </Scroller>
    </Page>
  );
}
