import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { getRequestListener } from '@hono/node-server';
import sirv from 'sirv';

import { openCreditServer } from '.';
import { readServerSettings } from './settings';

/** The `personal-inventory` command: the browser build and the credit server on one loopback port. */
async function main(): Promise<void> {
  const environment = {
    PORT: '8080',
    DATA_DIR: join(homedir(), '.personal-inventory'),
    ...process.env,
  };
  const { PORT } = readServerSettings(environment);
  const credits = await openCreditServer(environment);
  const api = getRequestListener(credits.app.fetch);
  const site = sirv(join(__dirname, 'web'), { single: true, etag: true, maxAge: 0 });

  const server = createServer((request, response) =>
    request.url?.startsWith('/v1/') ? void api(request, response) : site(request, response),
  );
  await once(server.listen(PORT, '127.0.0.1'), 'listening');
  console.log(
    `Personal Inventory is at http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  );
  console.log('The browser keeps your inventory for this address, so use the same one each time.');

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await once(server.close(), 'close');
  await credits.close();
}

main().catch((error: Error) => {
  console.error(`Personal Inventory cannot start. ${error.message}`);
  process.exit(1);
});
