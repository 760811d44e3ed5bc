import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Copy, Fact, Panel, Row } from '@/components/ui';
import { useEphemeris } from '@/contexts/resources';
import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { lunarPhase, voidOfCourse } from '@/core/events/moon';
import { isWithin } from '@/core/events/track';
import { unixSecondsOf } from '@/core/time/instant';
import type { WallClock } from '@/core/time/stepping';
import { dotted, formatDateTime, formatPosition, pointName } from '@/i18n/format';

import { MoonDisc } from './MoonDisc';

/** The Moon's phase, its sign, and its void-of-course period in that sign. */
export function MoonPanel({ sky: current, wall }: { sky: ComputedChart; wall: WallClock }): ReactElement {
  const { t } = useTranslation();
  const ephemeris = useEphemeris();
  const sky = useDeferredValue(current);
  const moon = positionOf(sky, 'moon').longitude;
  const phase = lunarPhase(positionOf(sky, 'sun').longitude, moon);
  const period = useMemo(() => voidOfCourse(ephemeris, sky.instant.jdUt, sky.ayanamsa), [ephemeris, sky]);

  const [from, to] = [period.fromJd, period.toJd].map((jdUt) =>
    formatDateTime(wall.localAt(unixSecondsOf({ jdUt }))),
  );
  const { lastAspect } = period;
  const cause = lastAspect
    ? `${t(`aspects.${lastAspect.type}.verb`)} ${pointName(lastAspect.planet)}`
    : t('sky.noAspect');
  return (
    <Panel>
      <Row gap="md">
        <MoonDisc elongationDeg={phase.elongationDeg} size={44} />
        <Column gap="none" grow>
          <Copy variant="heading">{t(`phases.${phase.name}`)}</Copy>
          <Copy tone="muted">
            {dotted(
              formatPosition(moon),
              t(phase.elongationDeg < 180 ? 'sky.waxing' : 'sky.waning', {
                percent: Math.round(100 * phase.illumination),
              }),
            )}
          </Copy>
        </Column>
      </Row>
      <Fact
        label={t(isWithin(period, sky.instant.jdUt) ? 'sky.voidNow' : 'sky.voidNext')}
        text={t('sky.voidPeriod', { from, cause, to, sign: t(`signs.${period.nextSign}`) })}
      />
    </Panel>
  );
}
