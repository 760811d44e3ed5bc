/** The sheet that "The working" fills in and "Check my working" leaves blank. One body is shown at a time. */
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Term } from '@/components/help/HelpButton';
import { Chip, Column, Copy, Halves, Notice, Panel, Row, Strip } from '@/components/ui';
import { isAngle, type PointId } from '@/core/chart/points';
import type { Moment } from '@/core/records/chart';
import type { Section, Step } from '@/core/study/steps';
import { stepFigure, stepLabel } from '@/i18n/describeStep';
import { describeClock, describeWhen, dotted, formatCoordinates, pointName } from '@/i18n/format';
import { space } from '@/theme';

export const WORKSHEET_TERMS: Term[] = [
  'zone',
  'dst',
  'universalTime',
  'siderealTime',
  'acceleration',
  'tableOfHouses',
  'midheaven',
  'ascendant',
  'ephemeris',
  'interpolation',
  'retrograde',
  'ayanamsa',
];

export function StepLine({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none" accessible testID={`step-${step.id}`}>
      <Row wrap gap="none" style={styles.line}>
        <Copy variant="strong" style={styles.label}>
          {stepLabel(step)}
        </Copy>
        <Copy variant="figure" tone="accent">
          {stepFigure(step)}
        </Copy>
      </Row>
      <Copy variant="caption" tone="muted">
        {t(`steps.${step.name}.why`)}
      </Copy>
    </Column>
  );
}

interface Props {
  birth: Moment;
  steps: Step[];
  renderStep(step: Step): ReactNode;
  /** Under the birth data. */
  children?: ReactNode;
}

export function Worksheet({ birth, steps, renderStep, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [body, setBody] = useState<PointId>('moon');
  const bodies = steps.flatMap(({ name, point }) => (name === 'interpolated' && point ? point : []));
  const chooser = (
    <Strip>
      {bodies.map((option) => (
        <Chip
          key={option}
          glyph={option}
          label={pointName(option)}
          checked={option === body}
          onPress={() => setBody(option)}
        />
      ))}
    </Strip>
  );
  const section = (name: Section): ReactNode => {
    const own = steps.filter(
      (step) => step.section === name && (!step.point || step.point === body || isAngle(step.point)),
    );
    return (
      own.length > 0 && (
        <Panel label={t(`working.sections.${name}`)}>
          {own.map((step) => (
            <Fragment key={step.name === 'siderealPlace' ? step.id : step.name}>
              {step.name === 'midnightBefore' && chooser}
              {renderStep(step)}
            </Fragment>
          ))}
        </Panel>
      )
    );
  };

  return (
    <Halves>
      <>
        <Panel label={t('working.data')}>
          <Column gap="none">
            <Copy variant="heading">{describeWhen(birth)}</Copy>
            <Copy tone="muted">{t('clock.zone', { clock: describeClock(birth, birth.longitude) })}</Copy>
            <Copy tone="muted">{dotted(birth.placeName, formatCoordinates(birth, true))}</Copy>
          </Column>
          {!birth.timeKnown && <Notice text={t('unknownTime.noon')} />}
          {children}
        </Panel>
        {section('greenwich')}
        {section('sidereal')}
      </>
      <>
        {section('angles')}
        {section('bodies')}
        {section('zodiac')}
      </>
    </Halves>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', columnGap: space.md },
  label: { flexGrow: 1, flexShrink: 1 },
});
