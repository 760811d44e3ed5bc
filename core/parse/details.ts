/** Reads a record's free text. */
import { uniqueBy } from '@/core/collections';
import { characterCount, fitsIn, LIMITS } from '@/core/records/fields';
import { foldLetters } from '@/core/text/fold';

import { type Parsed, type ProblemCode, refuse } from './parsed';

function limited(text: string, most: number, code: ProblemCode): Parsed<string> {
  const value = text.trim();
  return fitsIn(value, most) ? { value } : refuse(code, { most, length: characterCount(value) });
}

/** Line breaks, tabs and other control characters become a space. */
function oneLine(text: string): string {
  return text.replace(/[^ -\uffff]+/g, ' ');
}

export function parseName(text: string, most: number = LIMITS.name): Parsed<string> {
  return text.trim() ? limited(oneLine(text), most, 'nameTooLong') : refuse('nameEmpty');
}

export function parsePlaceName(text: string): Parsed<string> {
  return limited(oneLine(text), LIMITS.placeName, 'placeTooLong');
}

export function parseNotes(text: string): Parsed<string> {
  return limited(text, LIMITS.notes, 'notesTooLong');
}

/** Tags are divided by commas or semicolons. One that differs from another only in case or accents is dropped. */
export function parseTags(text: string): Parsed<string[]> {
  const typed = text.split(/[,;\n]/).map((tag) => tag.trim());
  const tags = uniqueBy(typed.filter(Boolean), foldLetters);
  if (tags.length > LIMITS.tagCount) return refuse('tooManyTags', { most: LIMITS.tagCount });
  return tags.every((tag) => fitsIn(tag, LIMITS.tag))
    ? { value: tags }
    : refuse('tagTooLong', { most: LIMITS.tag });
}
