import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves the export that has the test tools, on a free loopback port. */
export async function serveTestBuild(checkout = '.'): Promise<{ url: string; close: () => void }> {
  const server = createServer(
    sirv(`${checkout}/build/web-test`, { single: true, etag: true }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
