import type { DeviceLocale } from '@/core/model';

export const LOCALES = {
  us: { tag: 'en-US', region: 'US', currency: 'USD', decimalMark: '.', groupMark: ',' },
  de: { tag: 'de-DE', region: 'DE', currency: 'EUR', decimalMark: ',', groupMark: '.' },
  fr: { tag: 'fr-FR', region: 'FR', currency: 'EUR', decimalMark: ',', groupMark: '\u202f' },
  ch: { tag: 'de-CH', region: 'CH', currency: 'CHF', decimalMark: '.', groupMark: '’' },
} satisfies Record<string, DeviceLocale>;
