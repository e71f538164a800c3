// Builds the `personal-inventory` command when npm packs the project or installs it from Git.
import { relative } from 'node:path';

import { bundleForNode } from './lib/bundle.mjs';
import { exportApp } from './lib/export.mjs';
import { installPackages } from './lib/install.mjs';
import { ROOT } from './lib/shell.mjs';

// npm also runs this after a plain install in the checkout, which needs none of it.
const { npm_command: command, INIT_CWD: calledFrom = ROOT } = process.env;
if (command === 'pack' || relative(ROOT, calledFrom).startsWith('..')) {
  // What `npm pack` prints is the tarball's name, and scripts read it.
  process.env.TOOLS_TO_STDERR = '1';
  installPackages();
  exportApp(['web'], 'build/package/web', { EXPO_PUBLIC_ASSIST_URL: '/' });
  await bundleForNode('server/src/standalone.ts', 'build/package/serve.cjs', {
    packages: 'bundle',
    external: ['better-sqlite3', 'pg-native'],
  });
}
