import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/core/model';
import { isKnownCurrency } from '@/core/money';

import { currencyOfRegion } from './regionCurrency';

export function readDeviceLocale(): DeviceLocale {
  const [device] = getLocales();
  const currency = device.currencyCode ?? currencyOfRegion(device.languageTag);
  return {
    tag: device.languageTag,
    region: device.regionCode,
    currency: currency && isKnownCurrency(currency) ? currency : 'USD',
    decimalMark: device.decimalSeparator ?? '.',
    groupMark: device.digitGroupingSeparator ?? ',',
    uses24hourClock: getCalendars()[0].uses24hourClock,
  };
}
