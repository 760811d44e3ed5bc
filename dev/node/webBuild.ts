import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

export const TEST_PORT = 8641;

/** Serves what `npm run build:web` made, on this machine only. Port 0 is any free one. */
export async function serveWebBuild(port: number = 0): Promise<{ address: string; close(): void }> {
  const server = createServer(sirv(join(__dirname, '../dist'), { single: true, dev: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
