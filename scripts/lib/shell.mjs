import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Options that run the project's own tools, from its root, without calling home. */
export function toolOptions(env = {}) {
  return {
    cwd: ROOT,
    stdio: ['inherit', process.env.TOOLS_TO_STDERR ? 2 : 'inherit', 'inherit'],
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  };
}

export function succeeds(command, args, env) {
  return spawnSync(command, args, toolOptions(env)).status === 0;
}

/** Ends this process if the command fails. */
export function run(command, args, env) {
  if (succeeds(command, args, env)) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}

/** Removes, when this process ends, the files that the file store's stand-in wrote. */
export function clearScratchOnExit() {
  process.on('exit', () => rmSync(join(ROOT, 'build/scratch'), { recursive: true, force: true }));
}
