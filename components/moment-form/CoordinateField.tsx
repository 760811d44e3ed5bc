import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Tappable } from '@/components/ui';
import { withCoordinates } from '@/core/entry/momentEdits';
import { coordinateTexts } from '@/core/entry/placeDraft';
import { type Axis, flipHemisphere, parseCoordinatePair } from '@/core/parse/coordinates';
import type { MomentForm } from '@/hooks/useMomentForm';
import { formatCoordinate, hemisphereOf } from '@/i18n/format';

import { ParsedField } from './ParsedField';

const PAIR = /\d\.\d+.+\d\.\d{2}/;

export function CoordinateField({
  form: { draft, setDraft, reading, attempts },
  axis,
}: {
  form: MomentForm;
  axis: Axis;
}): ReactElement {
  const { t } = useTranslation();
  const text = draft[`${axis}Text`];
  const { value, problem } = reading[axis];
  const change = (changed: string): void => {
    // A pasted “lat, lon” fills both fields.
    const isPasted = Math.abs(changed.length - text.length) > 1;
    const pair = isPasted && PAIR.test(changed) ? parseCoordinatePair(changed).value : undefined;
    setDraft((old) => withCoordinates(old, pair ? coordinateTexts(pair) : { [`${axis}Text`]: changed }));
  };
  return (
    <ParsedField
      label={t(`entry.${axis}.label`)}
      value={text}
      onChangeText={change}
      keyboardType="numbers-and-punctuation"
      problem={problem}
      insists={attempts > 0}
      hint={problem ? t(`entry.${axis}.hint`) : formatCoordinate(value, axis, true)}
      trailing={
        <Tappable aria-label={t(`entry.${axis}.flip`)} onPress={() => change(flipHemisphere(text, axis))}>
          <Copy variant="strong" tone="accent" centred>
            {t(`compass.${hemisphereOf(value ?? (text.startsWith('-') ? -1 : 1), axis)}`)}
          </Copy>
        </Tappable>
      }
    />
  );
}
