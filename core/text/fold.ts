/** Reduces text to what a search compares: no case, accents or punctuation. */

/** Letters that Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ə: 'a',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Without case and accents; curly apostrophes become straight. */
export function foldLetters(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter])
    .replace(/[‘’ʻʼʾʿ]/g, "'");
}

/** Folded words with one space between: apostrophes and full stops vanish, other punctuation divides. */
export function foldWords(text: string): string {
  return foldLetters(text)
    .replace(/['`]|\.(?![a-z]{2})/g, '')
    .replace(/[\s.,;:/()\-‐‑–—،、]+/g, ' ')
    .trim();
}
