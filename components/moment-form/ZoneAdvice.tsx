/** What the zone table has to say: its proposal, its questions, and its doubts. */
import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from '@/components/ui';
import { withAnswer, withProposal } from '@/core/entry/momentEdits';
import { coordinatesOf } from '@/core/entry/placeDraft';
import { savingSeconds, utcOffsetSeconds } from '@/core/time/clock';
import type { ZoneProposal } from '@/core/zones/zoneLookup';
import type { MomentForm } from '@/hooks/useMomentForm';
import { t } from '@/i18n';
import { describeDoubts, zoneCity } from '@/i18n/describeZone';
import { describeClock, formatSpan, formatUtcOffset } from '@/i18n/format';

function question({ setDraft, reading, attempts }: MomentForm, proposal: ZoneProposal): NoticeProps[] {
  if (!proposal.question) return [];
  const chosen = reading.awaitsAnswer ? undefined : reading.clock.value;
  const actions = proposal.clocks.map((clock, index) => {
    const saving = clock.dst
      ? t('clock.unusualDst', { span: formatSpan(savingSeconds(clock)) })
      : t('zone.standard');
    const name = proposal.question === 'repeated' ? t(index === 0 ? 'zone.earlier' : 'zone.later') : saving;
    return {
      label: `${name} (${formatUtcOffset(clock)})`,
      checked: chosen !== undefined && utcOffsetSeconds(chosen) === utcOffsetSeconds(clock),
      onPress: () => setDraft((old) => withAnswer(old, proposal, index)),
    };
  });
  const kind = !reading.awaitsAnswer ? 'info' : attempts > 0 ? 'error' : 'warning';
  return [{ kind, text: t(`zone.questions.${proposal.question}`, { city: zoneCity(proposal) }), actions }];
}

function noticesFor(form: MomentForm): NoticeProps[] {
  const { draft, setDraft, reading } = form;
  const { proposal, guess, disagreement, longitude } = reading;
  if (!proposal)
    return reading.date.value && coordinatesOf(draft) && reading.clock.problem
      ? [{ text: t('zone.none') }]
      : [];

  const described = (one: ZoneProposal): { zone: string; clock: string } => ({
    zone: one.timezoneId,
    clock: describeClock(one.clocks[0], longitude.value),
  });
  const offers = guess?.proposals ?? [proposal];
  const actions = offers.map((one) => ({
    label: t('zone.use', { zone: one.timezoneId }),
    onPress: () => setDraft((old) => withProposal(old, one)),
  }));

  if (reading.shownClock.zoneText === '') {
    const sentences = offers.map((one, index) =>
      t(index === 0 ? 'zone.nearest' : 'zone.neighbour', described(one)),
    );
    const remote = guess?.remoteKm ? [t('zone.remote', { km: Math.round(guess.remoteKm) })] : [];
    return [{ text: [...sentences, ...remote].join(' '), actions }];
  }
  return [
    ...(draft.ownClock || proposal.question ? [] : [{ text: t('zone.proposed', described(proposal)) }]),
    ...(disagreement
      ? [{ kind: 'warning' as const, text: t(`zone.differs.${disagreement}`, described(proposal)), actions }]
      : []),
    ...question(form, proposal),
    ...describeDoubts(proposal).map((text) => ({ kind: 'warning' as const, text })),
  ];
}

export function ZoneAdvice({ form }: { form: MomentForm }): ReactElement[] {
  return noticesFor(form).map((notice) => <Notice key={notice.text} {...notice} />);
}
