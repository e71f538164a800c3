// node scripts/run-ts.mjs ENTRY.ts [arguments]: runs a TypeScript command, even under --jitless.
import { createRequire } from 'node:module';
import { basename } from 'node:path';

import { bundleForNode } from './lib/bundle.mjs';
import { installPackages } from './lib/install.mjs';

const [entry] = process.argv.splice(2, 1);
installPackages();
createRequire(import.meta.url)(
  await bundleForNode(entry, `build/commands/${basename(entry, '.ts')}.cjs`),
);
