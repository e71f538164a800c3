import { installPackages } from './lib/install.mjs';
import { run } from './lib/shell.mjs';

installPackages();
run('jest', []);
run('node', ['scripts/test-e2e.mjs']);
