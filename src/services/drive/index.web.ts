import type { Drive } from './types';
import { unavailableDrive } from './unavailable';

/** Google gives a web page no lasting token without a client secret, and it has no keychain. */
export function createDrive(): Drive {
  return unavailableDrive('browser');
}
