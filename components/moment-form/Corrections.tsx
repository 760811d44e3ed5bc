/** A correction is never hidden: it is named, it can be removed, and one can be chosen. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, PillButton, Sheet } from '@/components/ui';
import { withClock } from '@/core/entry/momentEdits';
import { parseUtcOffset } from '@/core/parse/offset';
import {
  type Clock,
  clockFromOffsets,
  localMeanOffsetSeconds,
  plainClock,
  standardOffsetSeconds,
} from '@/core/time/clock';
import type { MomentForm } from '@/hooks/useMomentForm';
import { describeCorrections, describeOffset } from '@/i18n/format';

import { ParsedField } from './ParsedField';

interface SheetProps {
  localMeanSeconds: number | undefined;
  onChoose(clock: Clock): void;
  onClose(): void;
}

function OtherOffsetSheet({ localMeanSeconds, onChoose, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [insists, setInsists] = useState(false);
  const { value, problem } = parseUtcOffset(text, 'west');
  const choose = (offsetSeconds: number): void => {
    onChoose(clockFromOffsets(offsetSeconds));
    onClose();
  };
  return (
    <Sheet title={t('zone.other.title')} onClose={onClose}>
      {localMeanSeconds === undefined ? (
        <Notice text={t('zone.other.needsLongitude')} />
      ) : (
        <ListRow
          inline
          icon="sun"
          title={t('zone.other.localMean')}
          detail={describeOffset(localMeanSeconds)}
          onPress={() => choose(localMeanSeconds)}
        />
      )}
      <ParsedField
        label={t('zone.other.exact')}
        value={text}
        onChangeText={setText}
        problem={problem}
        insists={insists}
        hint={problem ? t('zone.other.hint') : t('entry.readAs', { value: describeOffset(value) })}
      />
      <PillButton label={t('zone.other.use')} onPress={() => (problem ? setInsists(true) : choose(value))} />
    </Sheet>
  );
}

export function Corrections({ form: { setDraft, reading } }: { form: MomentForm }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const clock = reading.clock.value;
  const longitude = reading.longitude.value;
  const corrections = clock ? describeCorrections(clock, longitude) : [];
  const choose = (chosen: Clock): void => setDraft((old) => withClock(old, chosen));
  const zoneSeconds = reading.proposal ? standardOffsetSeconds(reading.proposal.clocks[0]) : undefined;
  return (
    <>
      {clock && corrections.length > 0 && (
        <Notice
          text={corrections.join('. ')}
          actions={[
            {
              label: t('zone.removeCorrection'),
              onPress: () => choose(plainClock(clock.tzOffsetAstro, clock.dst)),
            },
          ]}
        />
      )}
      <ListRow inline title={t('zone.other.open')} onPress={() => setOpen(true)} />
      {isOpen && (
        <OtherOffsetSheet
          localMeanSeconds={
            longitude === undefined ? undefined : localMeanOffsetSeconds(longitude, zoneSeconds)
          }
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
