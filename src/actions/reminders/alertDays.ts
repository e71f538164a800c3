import { alertDaysRecord } from '@/core/backup/records';
import type { DeadlineKind } from '@/core/model';
import { Refusal } from '@/core/refusal';
import { ALERT_DAY_LIMITS } from '@/core/reminders/alertDays';
import { reminderCopy } from '@/i18n/reminders';
import { readSettings, writeSettings } from '@/repositories/settings';

import type { AppContext } from '../context';
import { markUnseenAlerts } from './unseen';

export function changeAlertDays(
  { db, clock }: AppContext,
  kind: DeadlineKind,
  chosen: readonly number[],
): Promise<void> {
  return db.write(async (sql) => {
    const days = [...new Set(chosen)].sort((a, b) => b - a);
    if (!alertDaysRecord.safeParse(days).success) {
      throw new Refusal(reminderCopy.alertDays.choose(ALERT_DAY_LIMITS.count), 'days');
    }
    // First, since the alerts that have come due did so by the former lead times.
    await markUnseenAlerts(sql, clock.now());
    const { alertDays } = await readSettings(sql);
    await writeSettings(sql, { alertDays: { ...alertDays, [kind]: days } });
  });
}
