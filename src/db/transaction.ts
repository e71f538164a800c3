import type { Driver } from './types';

export async function inTransaction<T>(
  driver: Driver,
  job: () => Promise<T>,
  mode: 'IMMEDIATE' | 'DEFERRED' = 'IMMEDIATE',
): Promise<T> {
  await driver.exec(`BEGIN ${mode}`);
  try {
    const result = await job();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // After some failures, a full disk among them, SQLite has already rolled back.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
