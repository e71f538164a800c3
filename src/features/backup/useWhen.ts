import { useState } from 'react';

import type { Instant } from '@/core/model';
import { timeFormats } from '@/core/reminders/formats';
import { localTimeAt } from '@/core/reminders/localTime';
import { readDeviceLocale } from '@/services/locale';

/** Shows a moment as a day and a time on this device's clock. */
export function useWhen(): (instant: Instant) => string {
  // Not the open app's, since a restore is also reviewed when the app cannot be opened.
  const [locale] = useState(readDeviceLocale);
  const { dayAndClock } = timeFormats(locale);
  return (instant) => dayAndClock(localTimeAt(Date.parse(instant)));
}
