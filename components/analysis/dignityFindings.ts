import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { TRADITIONAL_PLANETS } from '@/core/chart/points';
import { signOf } from '@/core/chart/zodiac';
import { sectOf } from '@/core/study/balance';
import { DIGNITIES, dignitiesOf, lordsOf } from '@/core/study/dignities';
import { t } from '@/i18n';
import { dotted, formatPosition, pointName } from '@/i18n/format';

import { type Finding, type FindingGroup, lighting } from './findings';

/** The row of the table of dignities for one degree. */
function describeLords(longitude: number): string {
  const lords = lordsOf(longitude);
  const { day, night, participating } = lords.triplicity;
  const holders = DIGNITIES.map((dignity) => {
    if (dignity === 'triplicity')
      return t('analysis.triplicity', {
        day: pointName(day),
        night: pointName(night),
        participating: pointName(participating),
      });
    const lord = lords[dignity];
    return (
      lord &&
      `${t(`glossary.${dignity}.name`)}: ${pointName(lord)}${dignity === 'term' ? ` (${lords.termFromDeg}°–${lords.termToDeg}°)` : ''}`
    );
  });
  return dotted(...holders);
}

export function dignityFindings(chart: ComputedChart): FindingGroup[] {
  const sect = sectOf(chart)?.sect ?? null;
  const findings = TRADITIONAL_PLANETS.map((planet): Finding => {
    const { longitude } = positionOf(chart, planet);
    const held = dignitiesOf(planet, longitude, sect);
    // With no sect, a planet that rules the triplicity by day or by night may or may not be peregrine.
    const mayHoldTriplicity = sect === null && Object.values(lordsOf(longitude).triplicity).includes(planet);
    const hasNone = held.every((dignity) => dignity === 'detriment' || dignity === 'fall');
    const names = held.map((dignity): string => t(`glossary.${dignity}.name`));
    if (hasNone) names.push(mayHoldTriplicity ? t('analysis.bySect') : t('glossary.peregrine.name'));
    return {
      symbol: planet,
      title: pointName(planet),
      value: names.join(', '),
      lines: [
        dotted(formatPosition(longitude), sect && t(`analysis.${sect}`)),
        describeLords(longitude),
        t('analysis.dignityRule'),
      ],
      highlight: lighting([planet], { signs: [signOf(longitude)] }),
    };
  });
  return [{ label: t('analysis.essentialDignities'), findings }];
}
