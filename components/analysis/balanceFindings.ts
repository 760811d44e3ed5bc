import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { PLANETS } from '@/core/chart/points';
import { ELEMENTS } from '@/core/chart/zodiac';
import { isOneOf } from '@/core/collections';
import { lunarPhase } from '@/core/events/moon';
import { sectOf, talliesOf } from '@/core/study/balance';
import { formatArc, formatSignedArc } from '@/core/text/figures';
import { t } from '@/i18n';

import { type Finding, type FindingGroup, lighting, placesOf } from './findings';

function sunAndMoon(chart: ComputedChart): FindingGroup {
  const sect = sectOf(chart);
  const phase = lunarPhase(positionOf(chart, 'sun').longitude, positionOf(chart, 'moon').longitude);
  const findings: Finding[] = [
    {
      symbol: 'moon',
      title: t('glossary.lunarPhase.name'),
      value: t(`phases.${phase.name}`),
      lines: [
        t('analysis.elongation', { angle: formatArc(phase.elongationDeg) }),
        t('glossary.lunarPhase.meaning'),
      ],
      highlight: lighting(['sun', 'moon']),
    },
  ];
  if (sect) {
    findings.unshift({
      symbol: 'sun',
      title: t('glossary.sect.name'),
      value: t(`analysis.${sect.sect}`),
      lines: [
        t('analysis.altitude', { angle: formatSignedArc(sect.sunAltitudeDeg) }),
        t('glossary.sect.meaning'),
      ],
      highlight: lighting(['sun']),
    });
  }
  return { label: t('analysis.sunAndMoon'), findings };
}

export function balanceFindings(chart: ComputedChart): FindingGroup[] {
  const tallies = talliesOf(chart).map(({ kind, groups }) => ({
    label: t(`glossary.${kind}.name`),
    findings: groups.map(({ group, bodies }): Finding => ({
      title: t(`qualities.${group}`),
      value: String(bodies.length),
      bar: { share: bodies.length / PLANETS.length, tone: isOneOf(ELEMENTS, group) ? group : 'secondary' },
      lines: [
        t('analysis.tally', { count: bodies.length }),
        placesOf(chart, bodies),
        t(`glossary.${kind}.meaning`),
      ].filter(Boolean),
      highlight: lighting(bodies),
    })),
  }));
  return [...tallies, sunAndMoon(chart)];
}
