import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { exportApp } from './lib/export.mjs';
import { installPackages } from './lib/install.mjs';
import { ROOT } from './lib/shell.mjs';

const exported = (path) => readFileSync(join(ROOT, 'dist', path));

installPackages();
exportApp(['web'], 'dist');

const scripts = [...String(exported('index.html')).matchAll(/<script src="(.+?)"/g)];
const bytes = scripts.reduce((sum, [, path]) => sum + gzipSync(exported(path)).length, 0);
console.log(`The scripts that index.html names are ${Math.round(bytes / 1000)} KB gzipped.`);
