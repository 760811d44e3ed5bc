import { type ComputedChart, positionOf } from '@/core/chart/computedChart';
import { PLANETS } from '@/core/chart/points';
import { signOf } from '@/core/chart/zodiac';
import type { Rulership } from '@/core/records/settings';
import { rulerOf } from '@/core/study/dignities';
import {
  dispositorChain,
  dispositorOf,
  finalDispositor,
  interceptedSigns,
  mutualReceptions,
} from '@/core/study/rulers';
import { t } from '@/i18n';
import { formatPosition, listOf, pointName } from '@/i18n/format';

import { type Finding, type FindingGroup, lighting, placesOf } from './findings';

function houseGroups(chart: ComputedChart, cusps: number[], rulership: Rulership): FindingGroup[] {
  const rulers = cusps.map((cusp, index): Finding => {
    const ruler = rulerOf(signOf(cusp), rulership);
    return {
      symbol: signOf(cusp),
      title: t('wheel.house', { house: index + 1 }),
      value: t('analysis.rulerIn', { ruler: pointName(ruler), house: positionOf(chart, ruler).house }),
      lines: [
        t('analysis.cuspRuler', { cusp: formatPosition(cusp), ruler: placesOf(chart, [ruler]) }),
        t('glossary.ruler.meaning'),
      ],
      highlight: lighting([ruler], { houses: [index + 1] }),
    };
  });
  const intercepted = interceptedSigns(cusps).map(({ sign, house }): Finding => ({
    symbol: sign,
    title: t(`signs.${sign}`),
    value: t('wheel.house', { house }),
    lines: [
      t('analysis.houseRuns', {
        house,
        from: formatPosition(cusps[house - 1]),
        to: formatPosition(cusps[house % 12]),
      }),
      t('glossary.interception.meaning'),
    ],
    highlight: lighting([], { houses: [house], signs: [sign] }),
  }));
  return [
    { label: t('analysis.houseRulers'), findings: rulers },
    { label: t('analysis.intercepted'), findings: intercepted, empty: t('analysis.noInterceptions') },
  ];
}

export function rulerFindings(chart: ComputedChart, rulership: Rulership): FindingGroup[] {
  const final = finalDispositor(chart, rulership);
  const dispositors = PLANETS.map((planet): Finding => {
    const chain = dispositorChain(chart, planet, rulership);
    const last = chain[chain.length - 1];
    const next = dispositorOf(chart, last, rulership);
    return {
      symbol: planet,
      title: pointName(planet),
      value:
        chain.length > 1 ? pointName(chain[1]) : t(planet === final ? 'analysis.final' : 'analysis.ownSign'),
      lines: [
        (next === last ? chain : [...chain, next]).map(pointName).join(' → '),
        placesOf(chart, chain),
        t('glossary.dispositor.meaning'),
      ],
      highlight: lighting(chain),
    };
  });
  const receptions = mutualReceptions(chart, rulership).map((pair): Finding => ({
    title: listOf(pair.map(pointName)),
    value: '',
    lines: [placesOf(chart, pair), t('glossary.reception.meaning')],
    highlight: lighting(pair, { signs: pair.map((planet) => signOf(positionOf(chart, planet).longitude)) }),
  }));
  return [
    ...(chart.houses ? houseGroups(chart, chart.houses.cusps, rulership) : []),
    { label: t('analysis.dispositors'), findings: dispositors },
    { label: t('analysis.receptions'), findings: receptions, empty: t('analysis.noReceptions') },
  ];
}
