import type { ZoneProposal } from '@/core/zones/zoneLookup';

import { t } from './index';

/** The city of a zone such as America/New_York. */
export function zoneCity({ timezoneId }: ZoneProposal): string {
  return timezoneId.replace(/.*\//, '').replace(/_/g, ' ');
}

/** Why a proposal is not to be taken on trust. */
export function describeDoubts(proposal: ZoneProposal): string[] {
  return [
    ...(proposal.skipped ? [t('zone.skipped')] : []),
    ...proposal.doubts.map((doubt) => t(`zone.doubts.${doubt}`, { city: zoneCity(proposal) })),
  ];
}
