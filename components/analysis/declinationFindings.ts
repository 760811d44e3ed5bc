import { aspectingPoints } from '@/core/aspects/aspects';
import type { AspectRules } from '@/core/aspects/orbs';
import { type ComputedChart, type EquatorialPosition, withDeclination } from '@/core/chart/computedChart';
import { isOutOfBounds, parallelsOf } from '@/core/study/declinations';
import { formatArc } from '@/core/text/figures';
import { t } from '@/i18n';
import { formatCoordinate, pointName } from '@/i18n/format';

import { type Finding, type FindingGroup, lighting } from './findings';

function declinationOf({ declination }: EquatorialPosition): string {
  return formatCoordinate(declination, 'latitude');
}

export function declinationFindings(chart: ComputedChart, rules: AspectRules): FindingGroup[] {
  const positions = chart.positions.map((position) => withDeclination(position, chart));
  const single = (position: EquatorialPosition, term: 'declination' | 'outOfBounds'): Finding => ({
    symbol: position.body,
    title: pointName(position.body),
    value: declinationOf(position),
    lines: [
      t('analysis.bounds', {
        declination: declinationOf(position),
        limit: formatArc(chart.orientation.obliquityDeg),
      }),
      t(`glossary.${term}.meaning`),
    ],
    highlight: lighting([position.body]),
  });
  const parallels = parallelsOf(aspectingPoints(positions, rules)).map(({ a, b, kind, orb }): Finding => ({
    title: t(`analysis.${kind}`, { a: pointName(a.body), b: pointName(b.body) }),
    value: formatArc(orb),
    lines: [
      [a, b].map((position) => `${pointName(position.body)} ${declinationOf(position)}`).join(', '),
      t('glossary.parallel.meaning'),
    ],
    highlight: lighting([a.body, b.body]),
  }));
  const beyond = positions.filter((position) => isOutOfBounds(position, chart));
  return [
    {
      label: t('glossary.outOfBounds.name'),
      findings: beyond.map((position) => single(position, 'outOfBounds')),
      empty: t('analysis.inBounds'),
    },
    { label: t('analysis.parallels'), findings: parallels, empty: t('analysis.noParallels') },
    {
      label: t('analysis.declinations'),
      findings: positions.map((position) => single(position, 'declination')),
    },
  ];
}
