import { prepareBrowserRun } from './lib/export.mjs';
import { installPackages } from './lib/install.mjs';
import { run } from './lib/shell.mjs';

installPackages();
run('playwright', ['test', ...process.argv.slice(2)], prepareBrowserRun());
