/** What an import will add, what it chose or doubts, and what it will skip. */
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AtlasRow } from '@/components/places/AtlasRow';
import {
  Chip,
  Column,
  Copy,
  listGutters,
  LongList,
  Notice,
  panelSurface,
  PillButton,
  Row,
  Segments,
  Sheet,
} from '@/components/ui';
import type { AtlasPlace } from '@/core/atlas/place';
import { keysOf } from '@/core/collections';
import { isProblem, type LineProblem } from '@/core/exchange/records';
import { type ImportedChart, isDoubt } from '@/core/exchange/resolve';
import type { ChartImport, Preview } from '@/hooks/useChartImport';
import { describeLineProblem, describeNote } from '@/i18n/describeImport';
import { describeWhen, dotted, formatCoordinates, formatUtcOffset, listOf } from '@/i18n/format';
import { space } from '@/theme';

const MOST_EXAMPLES = 3;

interface PlaceQuestion {
  line: number;
  places: AtlasPlace[];
}

function ChartLines({
  chart: { line, content, notes },
  onAsk,
}: {
  chart: ImportedChart;
  onAsk(question: PlaceQuestion): void;
}): ReactElement {
  const { t } = useTranslation();
  const places = notes.find((note) => note.kind === 'place')?.matches.places ?? [];
  return (
    <>
      <Copy variant="heading">{content.name}</Copy>
      <Copy variant="caption" tone="muted">
        {dotted(
          t('import.line', { line }),
          describeWhen(content),
          formatUtcOffset(content),
          content.placeName,
          formatCoordinates(content),
        )}
      </Copy>
      {notes.map((note) => (
        <Copy key={note.kind} variant="caption" tone={isDoubt(note) ? 'accent' : 'secondary'}>
          {describeNote(note)}
        </Copy>
      ))}
      {places.length > 1 && (
        <Row>
          <Chip icon="map-pin" label={t('import.changePlace')} onPress={() => onAsk({ line, places })} />
        </Row>
      )}
    </>
  );
}

export function ImportPreview({ preview, flow }: { preview: Preview; flow: ChartImport }): ReactElement {
  const { t } = useTranslation();
  const { plan, file } = preview;
  const groups = useMemo(() => {
    const { problems, additions, duplicates } = plan;
    return { problems, doubts: additions.filter(({ notes }) => notes.some(isDoubt)), additions, duplicates };
  }, [plan]);
  const filled = keysOf(groups).filter((name) => groups[name].length > 0);
  // After a place has been chosen, the preview opens on what is left to check.
  const [chosen, setChosen] = useState(
    filled.find((name) => preview.choices.size > 0 && name !== 'problems') ?? filled[0],
  );
  const [question, setQuestion] = useState<PlaceQuestion | null>(null);

  const row = ({ item }: { item: ImportedChart | LineProblem }): ReactElement => (
    <View style={[panelSurface, styles.card]}>
      {isProblem(item) ? (
        <>
          <Copy variant="strong" tone="error">
            {t('import.line', { line: item.line })}
          </Copy>
          <Copy>{describeLineProblem(item)}</Copy>
        </>
      ) : (
        <ChartLines chart={item} onAsk={setQuestion} />
      )}
    </View>
  );
  const ignored = file.ignoredColumns ?? [];
  const legacy = (file.legacyNames ?? []).slice(0, MOST_EXAMPLES).map((name) => `“${name}”`);

  return (
    <>
      <Column gap="sm" style={listGutters}>
        <Segments
          label={t('import.title')}
          options={filled}
          value={chosen}
          labelOf={(name) => t(`import.groups.${name}`, { count: groups[name].length })}
          onChange={setChosen}
        />
        {flow.error !== null && <Notice kind="error" text={flow.error} />}
      </Column>
      <LongList<ImportedChart | LineProblem>
        data={groups[chosen]}
        topKey={chosen}
        renderItem={row}
        ListHeaderComponent={
          <Column gap="sm" style={styles.note}>
            {legacy.length > 0 && (
              <Notice kind="warning" text={t('import.legacyText', { names: listOf(legacy) })} />
            )}
            {ignored.length > 0 && <Notice text={t('import.ignored', { columns: listOf(ignored) })} />}
            <Copy variant="caption" tone="muted">
              {t(`import.groupNotes.${chosen}`)}
            </Copy>
          </Column>
        }
      />
      <Row wrap style={[listGutters, styles.buttons]}>
        <PillButton kind="secondary" label={t('common.cancel')} onPress={flow.restart} />
        <PillButton
          label={t('import.confirm', { count: plan.additions.length })}
          disabled={plan.additions.length === 0}
          onPress={() => flow.confirm(plan)}
        />
      </Row>
      {question && (
        <Sheet title={t('import.changePlace')} onClose={() => setQuestion(null)}>
          <View>
            {question.places.map((place) => (
              <AtlasRow
                key={place.id}
                place={place}
                onChoose={() => flow.choosePlace(preview, question.line, place)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { margin: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  note: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  buttons: { justifyContent: 'flex-end' },
});
