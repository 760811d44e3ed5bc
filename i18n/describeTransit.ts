/** A dated transit in words, for the timeline and for its shared text. */
import { isNode } from '@/core/chart/points';
import { isWithin } from '@/core/events/track';
import type { TransitHit } from '@/core/events/transits';
import type { DateTime } from '@/core/time/calendar';
import { unixSecondsOf } from '@/core/time/instant';
import type { WallClock } from '@/core/time/stepping';

import { dotted, formatDate, formatDateTime, pointName } from './format';
import { t } from './index';

export interface TransitWords {
  local: DateTime;
  title: string;
  /** "2 of 3 · retrograde", or nothing for a single direct pass. */
  pass: string;
  orb: string;
  /** All of it. */
  line: string;
}

export function describeTransit(hit: TransitHit, wall: WallClock): TransitWords {
  const { exactJds, inOrb } = hit.passage;
  const localAt = (jdUt: number): DateTime => wall.localAt(unixSecondsOf({ jdUt }));
  const { fromJd, toJd } = inOrb.find((stretch) => isWithin(stretch, hit.jdUt)) ?? inOrb[0];
  const words = {
    local: localAt(hit.jdUt),
    title: t('timeline.hit', {
      body: pointName(hit.transiting),
      verb: t(`aspects.${hit.aspect}.verb`),
      natal: pointName(hit.natal),
    }),
    pass: dotted(
      exactJds.length > 1 && t('timeline.pass', { pass: hit.pass, passes: exactJds.length }),
      hit.retrograde && !isNode(hit.transiting) && t('wheel.retrograde'),
    ),
    orb: t('timeline.inOrb', { from: formatDate(localAt(fromJd).date), to: formatDate(localAt(toJd).date) }),
  };
  return { ...words, line: dotted(formatDateTime(words.local), words.title, words.pass, words.orb) };
}
