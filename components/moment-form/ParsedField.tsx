import { type ReactElement, useState } from 'react';

import { Field, type FieldProps } from '@/components/ui';
import type { Problem } from '@/core/parse/parsed';
import { describeProblem } from '@/i18n/format';

interface Props extends FieldProps {
  problem: Problem | undefined;
  /** Shows the problem even while the field is empty or being typed in. */
  insists: boolean;
}

/** A field that keeps quiet about half-typed text until the user leaves it. */
export function ParsedField({ problem, insists, onChangeText, ...field }: Props): ReactElement {
  const [isTyping, setTyping] = useState(false);
  const isDue = insists || (!isTyping && field.value !== '');
  return (
    <Field
      {...field}
      error={problem && isDue ? describeProblem(problem) : undefined}
      onChangeText={(text) => {
        setTyping(true);
        onChangeText?.(text);
      }}
      onBlur={() => setTyping(false)}
    />
  );
}
