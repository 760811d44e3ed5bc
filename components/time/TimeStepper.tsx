/** The one time stepper, for transits, progressions and the sky. */
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MomentSheet } from '@/components/moment-form/MomentSheet';
import { Chip, Column, Notice, Row, Segments } from '@/components/ui';
import { STEP_UNITS, type StepUnit } from '@/core/time/stepping';
import type { TimeAndPlace } from '@/hooks/useTimeAndPlace';
import { describeWhen, dotted, formatUtcOffset, placeLabel } from '@/i18n/format';

import { Pager } from './Pager';

const Units = memo(function Units({
  unit,
  onChange,
  onNow,
}: {
  unit: StepUnit;
  onChange(unit: StepUnit): void;
  onNow(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Column grow>
        <Segments
          label={t('stepper.unit')}
          options={STEP_UNITS}
          value={unit}
          labelOf={(option) => t(`stepper.${option}.name`)}
          onChange={onChange}
        />
      </Column>
      <Chip label={t('stepper.now')} onPress={onNow} />
    </Row>
  );
});

export function TimeStepper({
  time,
  firstUnit = 'day',
}: {
  time: TimeAndPlace;
  firstUnit?: StepUnit;
}): ReactElement {
  const { t } = useTranslation();
  const [unit, setUnit] = useState(firstUnit);
  const [isEditing, setEditing] = useState(false);
  const { moment } = time;
  return (
    <>
      <Pager
        title={describeWhen(moment)}
        subtitle={dotted(formatUtcOffset(moment), placeLabel(moment))}
        backLabel={t(`stepper.${unit}.back`)}
        forwardLabel={t(`stepper.${unit}.forward`)}
        onStep={(direction) => time.step(unit, direction)}
        edit={{ label: t('stepper.setMoment'), onPress: () => setEditing(true) }}
      />
      {time.isAtLimit && <Notice kind="warning" text={t('stepper.limit')} />}
      <Units unit={unit} onChange={setUnit} onNow={time.goToNow} />
      {isEditing && <MomentSheet moment={moment} onApply={time.goTo} onClose={() => setEditing(false)} />}
    </>
  );
}
