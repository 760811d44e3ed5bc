import type { OrbTable } from '@/core/aspects/orbs';
import { planetsOf } from '@/core/study/balance';
import { findPatterns } from '@/core/study/patterns';
import { formatArc } from '@/core/text/figures';
import type { Scene } from '@/core/wheel/layout';
import { t } from '@/i18n';
import { aspectTitle } from '@/i18n/describeScene';
import { dotted, pointName } from '@/i18n/format';

import { type Finding, type FindingGroup, lighting, placesOf } from './findings';

export function patternFindings(scene: Scene, orbs: OrbTable): FindingGroup[] {
  const findings = findPatterns(planetsOf(scene.inner), orbs).map(({ kind, bodies, aspects }): Finding => {
    const names = bodies.map(pointName).join(', ');
    const figures = dotted(
      ...aspects.map((aspect) => `${aspectTitle(aspect, scene)} ${formatArc(aspect.orb)}`),
    );
    return {
      title: t(`glossary.${kind}.name`),
      value: names,
      lines: [names, figures || placesOf(scene.inner, bodies), t(`glossary.${kind}.meaning`)],
      highlight: lighting(bodies, { aspects }),
    };
  });
  return [{ label: t('analysis.tabs.patterns'), findings, empty: t('analysis.noPatterns') }];
}
