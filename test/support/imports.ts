import { dateOrderOf, readChartBytes, readChartFile } from '@/core/exchange/chartFile';
import { atlas, zones } from '@/dev/node/bundledData';
import { planImport } from '@/services/importPlan';

import { utOfRecord } from './charts';

/** The preview of a text, or of a file's bytes, as the import screen would make it. */
export function previewOf(input, sources = {}, job = undefined) {
  const { value: file, problem } =
    typeof input === 'string' ? readChartFile(input) : readChartBytes(new Uint8Array(input));
  expect(problem).toBeUndefined();
  return planImport(
    file,
    { atlas, zones, existing: [], choices: new Map(), dateOrder: dateOrderOf(file).order, ...sources },
    job,
  );
}

export const namesAndUts = ({ additions }) =>
  additions.map(({ content }) => `${content.name} ${utOfRecord(content)}`);
export const linesAndCauses = ({ problems }) =>
  problems.map(({ line, problem }) => `${line} ${problem.code}`);
