import { Refusal } from '@/core/refusal';
import { driveCopy } from '@/i18n/backup';

import type { Drive } from './types';

export function unavailableDrive(unavailable: NonNullable<Drive['unavailable']>): Drive {
  const refuse = (): Promise<never> =>
    Promise.reject(new Refusal(driveCopy.unavailable[unavailable]));
  return {
    unavailable,
    connect: refuse,
    disconnect: async () => undefined,
    list: refuse,
    upload: refuse,
    download: refuse,
  };
}
