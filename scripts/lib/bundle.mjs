import { join } from 'node:path';

import { ROOT } from './shell.mjs';

/** Turns a TypeScript entry into one plain file, which runs even under `--jitless`. */
export async function bundleForNode(entry, output, options = {}) {
  const { build } = await import('esbuild');
  const outfile = join(ROOT, output);
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    logLevel: 'warning',
    ...options,
  });
  return outfile;
}
