import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { bundleForNode } from './lib/bundle.mjs';
import { installPackages } from './lib/install.mjs';
import { toolOptions } from './lib/shell.mjs';

const {
  PORT = '8081',
  ASSIST_PORT = '8787',
  ALLOWED_ORIGINS = '',
  EXPO_PUBLIC_ASSIST_URL,
} = process.env;
const address = `http://localhost:${PORT}`;

// A browser keeps data by address, so moving to another port would show an empty inventory.
async function requireFree(port, setting) {
  const probe = createServer().listen(Number(port), '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    console.error(`Port ${port} is in use. Stop what uses it, or set ${setting} to another port.`);
    process.exit(1);
  });
  await once(probe.close(), 'close');
}

await requireFree(PORT, 'PORT');
await requireFree(ASSIST_PORT, 'ASSIST_PORT');
installPackages();

const server = spawn(
  process.execPath,
  [await bundleForNode('server/src/main.ts', 'build/commands/main.cjs')],
  {
    ...toolOptions({
      PORT: ASSIST_PORT,
      ALLOWED_ORIGINS: `${address} http://127.0.0.1:${PORT} ${ALLOWED_ORIGINS}`,
    }),
    shell: false,
  },
);
const app = spawn(
  'expo',
  ['start', '--port', PORT, ...process.argv.slice(2)],
  toolOptions({
    EXPO_PUBLIC_ASSIST_URL: EXPO_PUBLIC_ASSIST_URL ?? `http://127.0.0.1:${ASSIST_PORT}`,
    // Keeps Expo from downloading its debugger and from announcing itself on the network.
    EXPO_UNSTABLE_HEADLESS: '1',
  }),
);

console.log(`
Personal Inventory
  In a browser:  ${address}  (the first load takes up to a minute)
  On a phone:    in Expo Go on Android, open exp://<this computer's address>:${PORT}
                 An iPhone needs a build of its own: see docs/phone.md
`);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.kill(signal));
const [code] = await once(app, 'exit');
server.kill();
process.exitCode = code ?? 0;
