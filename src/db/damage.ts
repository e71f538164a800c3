import { Refusal } from '@/core/refusal';
import { recoveryCopy } from '@/i18n/recovery';

import type { Bindable, Driver } from './types';

/** SQLite itself called the file malformed, or no database. */
export class DamagedDatabaseError extends Refusal {}

// Its words are the same on every platform, while its codes are not passed on alike.
const DAMAGE = /database disk image is malformed|malformed database schema|file is not a database/;

/** Reports damage whichever job meets it, even one that swallows its errors. */
export function reportingDamage(
  driver: Driver,
  onDamage: (error: DamagedDatabaseError) => void,
): Driver {
  function report(error: unknown): never {
    if (!DAMAGE.test(String(error))) throw error;
    const damage = new DamagedDatabaseError(recoveryCopy.damaged.refusal);
    onDamage(damage);
    throw damage;
  }
  return {
    all: <Row>(statement: string, params?: readonly Bindable[]) =>
      driver.all<Row>(statement, params).catch(report),
    run: (statement, params) => driver.run(statement, params).catch(report),
    exec: (script) => driver.exec(script).catch(report),
    close: driver.close,
  };
}
