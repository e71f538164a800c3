import { exportApp } from './lib/export.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();
// The Hermes compiler has no build for Linux on Arm.
const withoutHermes = process.platform === 'linux' && process.arch === 'arm64';
// Source maps take the debug information out of the bytecode.
const flags = ['--source-maps', ...(withoutHermes ? ['--no-bytecode'] : [])];
exportApp(['ios', 'android'], 'build/phone', {}, flags);
