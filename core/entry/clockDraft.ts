/** The zone field, the DST flag and the corrections to each, as they stand in a form. */
import { parseZone } from '@/core/parse/offset';
import type { Parsed } from '@/core/parse/parsed';
import { formatZone } from '@/core/text/figures';
import type { Clock } from '@/core/time/clock';

export interface ClockDraft {
  zoneText: string;
  /** Null while a question about it is open. */
  dst: boolean | null;
  zoneCorrectionSeconds: number;
  dstCorrectionSeconds: number;
}

export const BLANK_CLOCK: ClockDraft = {
  zoneText: '',
  dst: false,
  zoneCorrectionSeconds: 0,
  dstCorrectionSeconds: 0,
};

export function draftOfClock({
  tzOffsetAstro,
  dst,
  tzCorrectionSeconds,
  dstCorrectionSeconds,
}: Clock): ClockDraft {
  return {
    zoneText: formatZone(tzOffsetAstro),
    dst,
    zoneCorrectionSeconds: tzCorrectionSeconds - dstCorrectionSeconds,
    dstCorrectionSeconds,
  };
}

export function clockOfDraft({
  zoneText,
  dst,
  zoneCorrectionSeconds,
  dstCorrectionSeconds,
}: ClockDraft): Parsed<Clock> {
  const zone = parseZone(zoneText);
  if (zone.problem) return zone;
  const tzCorrectionSeconds = zoneCorrectionSeconds + dstCorrectionSeconds;
  return {
    value: { tzOffsetAstro: zone.value, dst: dst === true, tzCorrectionSeconds, dstCorrectionSeconds },
  };
}

/** Text that is no zone is left as it is. */
export function flipZoneText(zoneText: string): string {
  const zone = parseZone(zoneText);
  return zone.problem ? zoneText : formatZone(-zone.value);
}
