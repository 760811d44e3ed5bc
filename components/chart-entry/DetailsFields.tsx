/** Notes, tags and the Rodden rating, folded away so that the form stays short. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParsedField } from '@/components/moment-form/ParsedField';
import { Chip, Column, Copy, ListRow, Row, Strip } from '@/components/ui';
import { toggled } from '@/core/collections';
import { parseNotes, parseTags } from '@/core/parse/details';
import { RODDEN_RATINGS, type RoddenRating } from '@/core/records/chart';
import { useTags } from '@/hooks/useLibraryQueries';
import { dotted } from '@/i18n/format';

export interface DetailsDraft {
  name: string;
  notes: string;
  tagsText: string;
  rating: RoddenRating | undefined;
}

export function DetailsFields({
  details,
  onChange,
}: {
  details: DetailsDraft;
  onChange(change: Partial<DetailsDraft>): void;
}): ReactElement {
  const { t } = useTranslation();
  const knownTags = useTags();
  const [isOpen, setOpen] = useState(false);
  const { notes, tagsText, rating } = details;
  const tags = parseTags(tagsText);

  if (!isOpen) {
    const summary = dotted(rating, tagsText, notes && t('record.notes'));
    return (
      <ListRow
        inline
        icon="tag"
        title={t('entry.details')}
        detail={summary || undefined}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      <ParsedField
        multiline
        insists
        autoCorrect
        autoCapitalize="sentences"
        label={t('record.notes')}
        value={notes}
        onChangeText={(text) => onChange({ notes: text })}
        problem={parseNotes(notes).problem}
      />
      <ParsedField
        insists
        label={t('record.tags')}
        hint={t('entry.tagsHint')}
        value={tagsText}
        onChangeText={(text) => onChange({ tagsText: text })}
        problem={tags.problem}
      />
      {tags.value && knownTags.length > 0 && (
        <Strip>
          {knownTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              checked={tags.value.includes(tag)}
              onPress={() => onChange({ tagsText: toggled(tags.value, tag).join(', ') })}
            />
          ))}
        </Strip>
      )}
      <Column gap="xs">
        <Copy variant="capitals" tone="muted">
          {t('record.rating')}
        </Copy>
        <Row wrap gap="none" style={styles.ratings}>
          {RODDEN_RATINGS.map((option) => (
            <Chip
              key={option}
              label={option}
              checked={option === rating}
              onPress={() => onChange({ rating: option === rating ? undefined : option })}
            />
          ))}
        </Row>
        <Copy variant="caption" tone="muted">
          {rating ? t(`ratings.${rating}`) : t('entry.ratingHint')}
        </Copy>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  ratings: { justifyContent: 'space-between' },
});
