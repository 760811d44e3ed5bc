/** The result of reading what someone typed. A problem is a code; i18n holds its sentence. */

export type ProblemCode =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'placeTooLong'
  | 'notesTooLong'
  | 'tagTooLong'
  | 'tooManyTags'
  | 'dateEmpty'
  | 'dateUnreadable'
  | 'dateSerial'
  | 'dateAmbiguous'
  | 'dateTwoDigitYear'
  | 'dateNoSuchMonth'
  | 'dateNoSuchDay'
  | 'dateOutOfRange'
  | 'timeEmpty'
  | 'timeUnreadable'
  | 'timeHourTooLarge'
  | 'timeHourWithMeridiem'
  | 'sixtyOrMore'
  | 'latitudeEmpty'
  | 'latitudeUnreadable'
  | 'latitudeOutOfRange'
  | 'latitudeWrongLetter'
  | 'longitudeEmpty'
  | 'longitudeUnreadable'
  | 'longitudeOutOfRange'
  | 'longitudeWrongLetter'
  | 'signAndLetter'
  | 'pairUnreadable'
  | 'zoneEmpty'
  | 'zoneUnreadable'
  | 'zoneNotQuarterHour'
  | 'zoneOutOfRange'
  | 'offsetUnreadable'
  | 'offsetAmbiguous'
  | 'offsetOutOfRange'
  | 'offsetUnknown'
  | 'durationUnreadable'
  | 'arcUnreadable'
  | 'positionUnreadable'
  | 'fractionUnreadable'
  | 'placeMissing'
  | 'placeNotFound'
  | 'textGarbled'
  | 'aafTooFewFields'
  | 'aafTimeType'
  | 'aafOrphanLine'
  | 'quickChartColumns'
  | 'csvQuotes'
  | 'csvExtraCells'
  | 'csvMissingColumn'
  | 'fileEmpty'
  | 'fileNotText'
  | 'fileUnknownFormat'
  | 'fileIsBackup'
  | 'fileTooLarge'
  | 'tooManyCharts'
  | 'backupNotJson'
  | 'backupForeign'
  | 'backupNewer'
  | 'backupDamaged';

export interface Problem {
  code: ProblemCode;
  values?: Record<string, string | number>;
}

export type Parsed<Value> = { value: Value; problem?: undefined } | Refusal;

export interface Refusal {
  value?: undefined;
  problem: Problem;
}

export function refuse(code: ProblemCode, values?: Problem['values']): Refusal {
  return { problem: { code, values } };
}

/** No date, time or angle is longer, so more than this is never searched. */
const LONGEST_FIELD = 120;
/** The digits and signs of Chinese and Japanese keyboards. */
const FULL_WIDTH = /[\uff01-\uff5e]/g;

/** Lower case, single spaces, and one character for each of the dashes, primes and degree signs that keyboards give. */
export function tidy(text: string): string {
  return text
    .trim()
    .slice(0, LONGEST_FIELD)
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[º˚]/g, '°');
}

/** A number with a decimal point or comma; nothing at all is 0. */
export function decimal(text: string | undefined): number {
  return text ? Number(text.replace(',', '.')) : 0;
}

/** Degrees or hours, then sixtieths, then theirs, as one number. Null unless only the last has a fraction. */
export function sexagesimal(parts: readonly string[]): Parsed<number> | null {
  const [whole, minutes = 0, seconds = 0] = parts.map(decimal);
  if (parts.length === 0 || parts.length > 3 || parts.slice(0, -1).some((part) => /[.,]/.test(part)))
    return null;
  if (minutes >= 60 || seconds >= 60) return refuse('sixtyOrMore');
  return { value: whole + minutes / 60 + seconds / 3600 };
}

export function numbersIn(text: string): string[] {
  return text.match(/\d*[.,]\d+|\d+/g) ?? [];
}
