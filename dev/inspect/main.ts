/** `npm run -s inspect`: one JSON request a line in, one JSON answer a line out. docs/architecture.md lists the requests. */
import { createInterface } from 'node:readline';

import * as z from 'zod';

import { keysOf } from '@/core/collections';
import { describeError } from '@/i18n/format';

import { ANSWERS } from './answers';

async function answer(line: string): Promise<unknown> {
  try {
    const request = z.looseObject({ ask: z.enum(keysOf(ANSWERS)) }).parse(JSON.parse(line));
    return await ANSWERS[request.ask](request);
  } catch (error) {
    const isAboutFields = error instanceof z.ZodError;
    return {
      error: isAboutFields
        ? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ')
        : describeError(error),
    };
  }
}

async function main(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await answer(line)));
  }
}

void main();
