import { installPackages } from './lib/install.mjs';
import { clearScratchOnExit, run } from './lib/shell.mjs';

installPackages();
clearScratchOnExit();
run('jest', []);
run('node', ['scripts/test-e2e.mjs']);
