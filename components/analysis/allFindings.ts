import type { ComputedChart } from '@/core/chart/computedChart';
import { keysOf } from '@/core/collections';
import { aspectRulesFor, type Settings } from '@/core/records/settings';
import { t } from '@/i18n';

import { balanceFindings } from './balanceFindings';
import { declinationFindings } from './declinationFindings';
import { dignityFindings } from './dignityFindings';
import type { Finding, FindingGroup } from './findings';
import { patternFindings } from './patternFindings';
import { rulerFindings } from './rulerFindings';

type Categories = Record<'balance' | 'dignities' | 'rulers' | 'declinations' | 'patterns', FindingGroup[]>;

function findingsAt(chart: ComputedChart, settings: Settings): Categories {
  const rules = aspectRulesFor(settings);
  return {
    balance: balanceFindings(chart),
    dignities: dignityFindings(chart),
    rulers: rulerFindings(chart, settings.rulership),
    declinations: declinationFindings(chart, rules),
    patterns: patternFindings({ inner: chart, aspects: [] }, rules.orbs),
  };
}

/** With no birth time, `dayEnds` are the charts of the day's start and end, and what fails in either is marked. */
export function allFindings(chart: ComputedChart, dayEnds: ComputedChart[], settings: Settings): Categories {
  const categories = findingsAt(chart, settings);
  const others = dayEnds.map((end) => findingsAt(end, settings));
  for (const name of keysOf(categories)) {
    for (const { label, findings } of categories[name]) {
      // A declination's figure always moves, so only whether it is there counts.
      const isSame = (a: Finding, b: Finding): boolean =>
        a.title === b.title && (name === 'declinations' || a.value === b.value);
      const atEnds = others.map(
        (other) => other[name].find((group) => group.label === label)?.findings ?? [],
      );
      for (const finding of findings) {
        if (!atEnds.every((found) => found.some((other) => isSame(finding, other))))
          finding.value = t('analysis.atNoon', { value: finding.value });
      }
    }
  }
  return categories;
}
