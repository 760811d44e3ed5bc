/** Check my working, for a saved chart or a generated exercise. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { MissingScreen } from '@/components/shell/DeadEnds';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { Page } from '@/components/shell/Page';
import { Copy, listGutters, Scroller } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import { useSettings } from '@/contexts/settings';
import { isOneOf } from '@/core/collections';
import type { ChartView, Moment } from '@/core/records/chart';
import { defaultView } from '@/core/records/settings';
import { answerKeyFor } from '@/core/study/checking';
import { EXERCISE_KINDS, makeExercise } from '@/core/study/exercises';
import type { Step } from '@/core/study/steps';
import { useCastOptions } from '@/hooks/useCasting';
import { useZones } from '@/hooks/useZones';
import { stepLabel } from '@/i18n/describeStep';
import { dotted } from '@/i18n/format';

import { type Answer, AnswerField } from './AnswerField';
import { ReferenceBooks } from './ReferenceBooks';
import { StepLine, Worksheet, WORKSHEET_TERMS } from './Worksheet';

const BLANK: Answer = { text: '' };

function CheckPage({
  subtitle,
  birth,
  view,
}: {
  subtitle: string;
  birth: Moment;
  view: ChartView;
}): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const options = useCastOptions(view);
  const { steps, mark } = useMemo(() => answerKeyFor(ephemeris, birth, options), [ephemeris, birth, options]);
  const [answers, setAnswers] = useState<Record<string, Answer | undefined>>({});

  const withOutcome = (outcome: 'right' | 'wrong'): Step[] =>
    steps.filter(({ id }) => answers[id]?.verdict?.outcome === outcome);
  const [firstSlip] = withOutcome('wrong');
  const renderStep = (step: Step): ReactNode => {
    if (step.role !== 'worked') return step.role === 'given' && <StepLine step={step} />;
    const change = (changed: Partial<Answer>): void =>
      setAnswers((old) => ({ ...old, [step.id]: { ...BLANK, ...old[step.id], ...changed } }));
    return (
      <AnswerField
        key={step.id}
        step={step}
        answer={answers[step.id] ?? BLANK}
        mark={mark}
        onChange={change}
      />
    );
  };
  const hasWork = Object.values(answers).some((answer) => answer?.text);

  return (
    <Page
      title={t('check.title')}
      subtitle={subtitle}
      terms={WORKSHEET_TERMS}
      actions={<ReferenceBooks birth={birth} />}
    >
      <Scroller wide>
        <Worksheet birth={birth} steps={steps} renderStep={renderStep}>
          <Copy variant="caption" tone="secondary">
            {t('check.instructions')}
          </Copy>
        </Worksheet>
      </Scroller>
      {hasWork && (
        <Copy
          variant="control"
          tone={firstSlip ? 'error' : 'success'}
          centred
          aria-live="polite"
          style={listGutters}
        >
          {dotted(
            t('check.score', { count: withOutcome('right').length }),
            firstSlip && t('check.firstSlip', { label: stepLabel(firstSlip) }),
          )}
        </Copy>
      )}
      <LeaveGuard isActive={hasWork} />
    </Page>
  );
}

export function CheckScreen({ chart }: ChartScreenProps): ReactElement {
  return <CheckPage subtitle={chart.name} birth={chart} view={chart} />;
}

export function ExerciseScreen(): ReactElement {
  const { t } = useTranslation();
  const zones = useZones();
  const settings = useSettings();
  const params = useLocalSearchParams<{ kind: string; seed: string }>();
  const seed = Number(params.seed);
  const kind = isOneOf(EXERCISE_KINDS, params.kind) && Number.isInteger(seed) ? params.kind : null;
  const birth = useMemo(() => kind && makeExercise(zones, kind, seed), [zones, kind, seed]);
  if (!kind || !birth) return <MissingScreen />;
  return (
    <CheckPage
      subtitle={t('study.exercise', { kind: t(`study.kinds.${kind}.name`) })}
      birth={birth}
      view={defaultView(settings)}
    />
  );
}
