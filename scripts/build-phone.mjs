import { exportApp } from './lib/export.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();
// The Hermes compiler has no build for Linux on Arm.
const withoutHermes = process.platform === 'linux' && process.arch === 'arm64';
exportApp(['ios', 'android'], 'build/phone', {}, withoutHermes ? ['--no-bytecode'] : []);
