/** What an import chose, doubts or refuses, in words. */
import { fullNameOf } from '@/core/atlas/place';
import type { LineProblem } from '@/core/exchange/records';
import type { ImportNote } from '@/core/exchange/resolve';
import { shortened } from '@/core/records/fields';

import { describeDoubts } from './describeZone';
import { describeProblem, formatSpan, formatUtcOffset } from './format';
import { t } from './index';

const LONGEST_QUOTE = 80;

export function describeLineProblem({ problem, text }: LineProblem): string {
  const cause = describeProblem(problem);
  return text?.trim()
    ? t('import.quoted', { cause, text: shortened(text.trim().slice(0, 4 * LONGEST_QUOTE), LONGEST_QUOTE) })
    : cause;
}

export function describeNote(note: ImportNote): string {
  switch (note.kind) {
    case 'place': {
      const { places, loose } = note.matches;
      return t(loose ? 'import.loosePlace' : 'import.place', {
        place: fullNameOf(note.chosen),
        count: places.length,
      });
    }
    case 'offsetChosen': {
      const { proposal, isGuess } = note;
      return [
        t(isGuess ? 'import.offsetGuessed' : 'import.offsetChosen', {
          offset: formatUtcOffset(proposal.clocks[0]),
          zone: proposal.timezoneId,
        }),
        ...(proposal.question
          ? [t(`import.open.${proposal.question}`, { other: formatUtcOffset(proposal.clocks[1]) })]
          : []),
        ...describeDoubts(proposal),
      ].join(' ');
    }
    case 'offsetDiffers':
      return t('import.offsetDiffers', {
        offset: formatUtcOffset(note.proposal.clocks[0]),
        zone: note.proposal.timezoneId,
      });
    case 'julianDay':
      return t(note.aheadSeconds > 0 ? 'import.julianDayLater' : 'import.julianDayEarlier', {
        span: formatSpan(note.aheadSeconds),
      });
    default:
      return t(`import.cells.${note.kind}`, { text: shortened(note.text, LONGEST_QUOTE) });
  }
}
