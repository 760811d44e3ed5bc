/** The one time stepper, for transits, progressions and the sky: its arrows, and its choice of step. */
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MomentSheet } from '@/components/moment-form/MomentSheet';
import { Chip, Column, Notice, Row, Segments } from '@/components/ui';
import { STEP_UNITS } from '@/core/time/stepping';
import type { TimeAndPlace } from '@/hooks/useTimeAndPlace';
import { describeWhen, dotted, formatUtcOffset, placeLabel } from '@/i18n/format';

import { Pager } from './Pager';

export function TimeStepper({ time }: { time: TimeAndPlace }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const { moment, pace } = time;
  return (
    <>
      <Pager
        title={describeWhen(moment)}
        subtitle={dotted(formatUtcOffset(moment), placeLabel(moment))}
        backLabel={t(`stepper.${pace.unit}.back`)}
        forwardLabel={t(`stepper.${pace.unit}.forward`)}
        onStep={time.step}
        edit={{ label: t('stepper.setMoment'), onPress: () => setEditing(true) }}
      />
      {time.isAtLimit && <Notice kind="warning" text={t('stepper.limit')} />}
      {isEditing && <MomentSheet moment={moment} onApply={time.goTo} onClose={() => setEditing(false)} />}
    </>
  );
}

export const StepUnits = memo(function StepUnits({
  unit,
  setUnit,
  goToNow,
}: TimeAndPlace['pace']): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Column grow>
        <Segments
          label={t('stepper.unit')}
          options={STEP_UNITS}
          value={unit}
          labelOf={(option) => t(`stepper.${option}.name`)}
          onChange={setUnit}
        />
      </Column>
      <Chip label={t('stepper.now')} onPress={goToNow} />
    </Row>
  );
});
