/** Finds the regions that words such as "TX", "Ontario" or "Texas USA" name. */

export interface Region {
  id: number;
  /** Folded names and codes of the region and its country, each between bars: "|texas|tx|us|usa|". */
  terms: string;
}

/** Whether the words are a run of the region's terms; `unfinished` lets the last be only begun. */
function spells(terms: string, words: string[], unfinished: boolean): boolean {
  if (words.length === 0) return true;
  if (!terms.includes(`|${words[0]}`)) return false;
  if (unfinished && terms.includes(`|${words.join(' ')}`)) return true;
  return words.some(
    (_, last) =>
      terms.includes(`|${words.slice(0, last + 1).join(' ')}|`) &&
      spells(terms, words.slice(last + 1), unfinished),
  );
}

function named(regions: Region[], qualifier: string, unfinished: boolean): Region[] {
  const words = qualifier.split(' ');
  const opening = `|${words[0]}`;
  const begun = regions.filter(({ terms }) => terms.includes(opening) && spells(terms, words, unfinished));
  const exact = begun.filter(({ terms }) => spells(terms, words, false));
  // Two letters that are a code mean that code: MI is Michigan, not the start of Missouri.
  return qualifier.length <= 2 && exact.length > 0 ? exact : begun;
}

export interface Narrowed {
  regions: Region[];
  loose: boolean;
}

/**
 * Gives a function that narrows from the last qualifier to the first, setting aside any that fits nothing
 * left, such as a county. It remembers its answers, since an import names the same countries again and again.
 */
export function narrowing(regions: Region[], unfinished: boolean): (qualifiers: string[]) => Narrowed {
  const known = new Map<string, Narrowed>([['', { regions, loose: false }]]);
  return function narrow(qualifiers): Narrowed {
    let narrowed = known.get(qualifiers.join());
    if (!narrowed) {
      const wider = narrow(qualifiers.slice(1));
      const fitting = named(wider.regions, qualifiers[0], unfinished);
      narrowed = fitting.length > 0 ? { ...wider, regions: fitting } : { ...wider, loose: true };
      known.set(qualifiers.join(), narrowed);
    }
    return narrowed;
  };
}
