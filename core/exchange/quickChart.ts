/** Quick*Chart: one chart a line, in fixed columns. docs/formats.md lists them. */
import { parseUtcOffset } from '@/core/parse/offset';
import { refuse } from '@/core/parse/parsed';

import type { Entry } from './records';

export const QUICK_CHART_LINE = /^.{23}[a-z]{3}[ \u00a0\d]{3},[ \u00a0\d]{6}\d:\d\d/im;

function readLine(text: string, line: number): Entry {
  if (!QUICK_CHART_LINE.test(text)) return { line, text, ...refuse('quickChartColumns') };
  const columns = (first: number, last?: number): string => text.slice(first - 1, last).trim();
  const offset = parseUtcOffset(columns(51, 56), 'west');
  if (offset.problem) return { line, text: columns(51, 56), problem: offset.problem };
  return {
    line,
    name: columns(1, 23),
    date: columns(24, 35),
    time: columns(36, 47),
    // Its offset is only to the minute, so for local mean time it gives just the side of the date line.
    offset:
      columns(48, 50).toUpperCase() === 'LMT'
        ? { kind: 'localMean', nearSeconds: offset.value }
        : { kind: 'total', seconds: offset.value },
    longitude: columns(57, 66),
    latitude: columns(67, 75),
    place: columns(76),
  };
}

export function readQuickChart(text: string): Entry[] {
  return text
    .split('\n')
    .flatMap((content, index) => (/\w/.test(content) ? readLine(content, index + 1) : []));
}
