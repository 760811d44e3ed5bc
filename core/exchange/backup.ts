/** The backup file: every chart, place and setting, as JSON. docs/formats.md describes it. */
import * as z from 'zod/mini';

import { type Parsed, refuse } from '@/core/parse/parsed';
import { type Chart, chartSchema } from '@/core/records/chart';
import { type PersonalPlace, placeSchema } from '@/core/records/place';
import { readSettings, type Settings } from '@/core/records/settings';
import { parseJson } from '@/core/text/json';

export const BACKUP_FORMAT = 'cuspwright-backup';
const BACKUP_VERSION = 1;

export interface Backup {
  /** Milliseconds since 1970. */
  createdAt: number;
  charts: Chart[];
  places: PersonalPlace[];
  settings: Settings;
}

const envelopeSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().check(z.gte(1)) });
const contentSchema = z.object({
  createdAt: z.number(),
  charts: z.array(chartSchema),
  places: z.array(placeSchema),
  settings: z.looseObject({}),
});

export function writeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

export function readBackup(text: string): Parsed<Backup> {
  const json = parseJson(text);
  if (json === undefined) return refuse(text.includes(BACKUP_FORMAT) ? 'backupNotJson' : 'backupForeign');
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) return refuse('backupForeign');
  if (envelope.data.version > BACKUP_VERSION)
    return refuse('backupNewer', { version: envelope.data.version });

  const content = contentSchema.safeParse(json);
  if (content.success) return { value: { ...content.data, settings: readSettings(content.data.settings) } };
  const path = content.error.issues[0].path.map((part) =>
    typeof part === 'number' ? `#${part + 1}` : String(part),
  );
  return refuse('backupDamaged', { where: path.join(' › ') });
}
