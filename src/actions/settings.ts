import { settingsRecord } from '@/core/backup/records';
import { LIMITS } from '@/core/limits';
import type { Settings } from '@/core/model';
import { minorDigits } from '@/core/money';
import { Refusal } from '@/core/refusal';
import { sortInLanguage } from '@/core/sortKey';
import type { Writer } from '@/db/types';
import { settingsCopy } from '@/i18n/settings';
import { countRoundedAmounts, largestAmount, shiftAmounts } from '@/repositories/amounts';
import { createSettings, hasSettings, readSettings, writeSettings } from '@/repositories/settings';
import { countItems } from '@/repositories/totals';

import type { AppContext } from './context';
import { requireExactTotal } from './items';
import { requireStorable } from './validation';

/** For each launch. Only a new database is written to: it gets its currency and device id. */
export async function prepareSettings({ db, locale, newId }: AppContext): Promise<void> {
  sortInLanguage(locale.tag);
  if (await db.read(hasSettings)) return;
  await db.write((sql) => createSettings(sql, { currency: locale.currency, deviceId: newId() }));
}

async function storeSettings(sql: Writer, changes: Partial<Settings>): Promise<void> {
  requireStorable(settingsRecord, { ...(await readSettings(sql)), ...changes });
  await writeSettings(sql, changes);
}

export function changeSettings(
  { db }: AppContext,
  changes: Partial<Omit<Settings, 'currency' | 'deviceId'>>,
): Promise<void> {
  return db.write((sql) => storeSettings(sql, changes));
}

export function previewCurrencyChange(
  { db }: AppContext,
  currency: string,
): Promise<{ items: number; rounded: number }> {
  return db.read(async (sql) => {
    const dropped = minorDigits((await readSettings(sql)).currency) - minorDigits(currency);
    return {
      items: await countItems(sql),
      rounded: dropped > 0 ? await countRoundedAmounts(sql, dropped) : 0,
    };
  });
}

/** Amounts keep their numbers and are not converted. */
export function changeCurrency({ db }: AppContext, currency: string): Promise<void> {
  return db.write(async (sql) => {
    const { currency: former } = await readSettings(sql);
    const shift = minorDigits(currency) - minorDigits(former);
    if (shift !== 0) {
      if ((await largestAmount(sql)) * 10 ** shift > LIMITS.amountMinor) {
        throw new Refusal(settingsCopy.currency.tooLarge(currency));
      }
      await shiftAmounts(sql, shift);
      await requireExactTotal(sql);
    }
    await storeSettings(sql, { currency });
  });
}
