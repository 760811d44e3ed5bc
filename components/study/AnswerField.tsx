/** One step that the student types. It is marked on leaving the field, and can be revealed at any time. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Field, Notice, RoundButton } from '@/components/ui';
import type { Verdict } from '@/core/study/checking';
import type { Step } from '@/core/study/steps';
import { describeFault, stepFigure, stepLabel } from '@/i18n/describeStep';

export interface Answer {
  text: string;
  verdict?: Verdict;
  isRevealed?: boolean;
}

interface Props {
  step: Step;
  answer: Answer;
  mark(step: Step, text: string): Verdict;
  onChange(change: Partial<Answer>): void;
}

export function AnswerField({
  step,
  answer: { text, verdict, isRevealed },
  mark,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = stepLabel(step);
  const isRight = verdict?.outcome === 'right';
  const check = (): void => onChange({ verdict: text.trim() ? mark(step, text) : undefined });
  const figures = { figure: stepFigure(step), why: t(`steps.${step.name}.why`) };
  return (
    <Column gap="xs">
      <Field
        label={label}
        value={text}
        onChangeText={(typed) => onChange({ text: typed, verdict: undefined })}
        onBlur={check}
        onSubmitEditing={check}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        placeholder={t(`check.forms.${step.kind}`)}
        error={describeFault(verdict)}
        trailing={
          <RoundButton
            bare
            icon={isRevealed ? 'eye-off' : 'eye'}
            tone="muted"
            label={t(isRevealed ? 'check.hide' : 'check.reveal', { label })}
            onPress={() => onChange({ isRevealed: !isRevealed })}
          />
        }
      />
      {(isRight || isRevealed) && (
        <Notice
          kind={isRight ? 'success' : 'info'}
          text={t(isRight ? 'check.right' : 'check.revealed', figures)}
        />
      )}
    </Column>
  );
}
