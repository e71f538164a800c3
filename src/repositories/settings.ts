import type { Settings } from '@/core/model';
import type { Reader, Writer } from '@/db/types';

type Flag = 'onboarded' | 'aiEnabled' | 'driveConnected';
type SettingsRow = Omit<Settings, Flag | 'alertDays'> &
  Record<Flag, number> & { alertDays: string };

const COLUMNS = [
  'currency',
  'theme',
  'design',
  'accentColor',
  'layout',
  'alertTime',
  'alertDays',
  'onboarded',
  'aiEnabled',
  'deviceId',
  'driveConnected',
  'lastBackupAt',
] as const satisfies (keyof Settings)[];

export async function createSettings(
  sql: Writer,
  { currency, deviceId }: Pick<Settings, 'currency' | 'deviceId'>,
): Promise<void> {
  await sql.run(
    'INSERT INTO settings (id, currency, deviceId) VALUES (1, ?, ?) ON CONFLICT DO NOTHING',
    [currency, deviceId],
  );
}

export async function hasSettings(sql: Pick<Reader, 'all'>): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM settings')).length > 0;
}

export async function readSettings(sql: Reader): Promise<Settings> {
  const row = await sql.first<SettingsRow>(`SELECT ${COLUMNS.join()} FROM settings`);
  if (!row) throw new Error('The settings row is missing.');
  return {
    ...row,
    alertDays: JSON.parse(row.alertDays) as Settings['alertDays'],
    onboarded: row.onboarded === 1,
    aiEnabled: row.aiEnabled === 1,
    driveConnected: row.driveConnected === 1,
  };
}

export async function writeSettings(sql: Writer, changes: Partial<Settings>): Promise<void> {
  const columns = COLUMNS.filter((column) => changes[column] !== undefined);
  if (columns.length === 0) return;
  await sql.run(
    `UPDATE settings SET ${columns.map((column) => `${column} = ?`).join()}`,
    columns.map((column) => {
      if (column === 'alertDays') return JSON.stringify(changes.alertDays);
      const value = changes[column] ?? null;
      return typeof value === 'boolean' ? Number(value) : value;
    }),
  );
}
