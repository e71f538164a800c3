import { exportApp } from './lib/export.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();
exportApp(['web'], 'dist');
