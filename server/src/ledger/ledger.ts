import { sql } from 'kysely';

import { ASSIST_LIMITS, type CreditBalance } from '@/core/assist/wire';
import type { Clock } from '@/core/model';

import type { LedgerDatabase } from './database';

/** A hold that nobody settles lapses after this, which gives the credit back after a crash. */
const HOLD_MS = ASSIST_LIMITS.waitMs + 5000;

export interface Account {
  deviceId: string;
  allowance: number;
}

/** One credit, set aside while the model works. */
interface Hold {
  balance: CreditBalance;
  /** Makes the charge final. False if the hold has lapsed, since the credit may be spent again. */
  settle: () => Promise<boolean>;
  refund: () => Promise<void>;
}

type Denial = 'already_charged' | 'no_credits' | 'daily_cap';

export interface Ledger {
  balance: (account: Account) => Promise<CreditBalance>;
  hold: (account: Account, requestId: string) => Promise<Hold | Denial>;
}

/** Thrown to roll a charge back. */
class Denied extends Error {
  constructor(readonly denial: Denial) {
    super(denial);
  }
}

const utcDay = (at: number): string => new Date(at).toISOString().slice(0, 10);
const utcMonth = (at: number): string => utcDay(at).slice(0, 7);

async function countCharges(db: LedgerDatabase, deviceId: string, at: number): Promise<number> {
  const { rows } = await sql<{ used: number | string }>`
    SELECT count(*) AS used FROM charges
    WHERE device_id = ${deviceId} AND month = ${utcMonth(at)}
      AND (held_until IS NULL OR held_until > ${at})`.execute(db);
  return Number(rows[0]?.used);
}

function balanceAt(at: number, remaining: number): CreditBalance {
  const date = new Date(at);
  const periodEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1));
  return { remaining: Math.max(0, remaining), periodEnd: periodEnd.toISOString() };
}

/** The same statements run on SQLite and on PostgreSQL. */
export function createLedger(db: LedgerDatabase, clock: Clock, callsPerDay: number): Ledger {
  async function charge(
    transaction: LedgerDatabase,
    { deviceId, allowance }: Account,
    requestId: string,
  ): Promise<Hold> {
    const at = clock.now();
    const day = utcDay(at);
    const heldUntil = at + HOLD_MS;

    // Updating this one row first makes charges take turns, across instances too. The day never
    // steps back, or an instance with a slow clock would reset the count.
    const counted = await sql<{ calls: number }>`
      UPDATE model_calls SET
        calls = CASE WHEN day < ${day} THEN 1 ELSE calls + 1 END,
        day = CASE WHEN day < ${day} THEN ${day} ELSE day END
      RETURNING calls`.execute(transaction);
    const inserted = await sql`
      INSERT INTO charges (request_id, device_id, month, held_until)
      VALUES (${requestId}, ${deviceId}, ${utcMonth(at)}, ${heldUntil})
      ON CONFLICT (request_id) DO UPDATE
        SET device_id = excluded.device_id, month = excluded.month, held_until = excluded.held_until
        WHERE charges.held_until <= ${at}`.execute(transaction);
    if (!inserted.numAffectedRows) throw new Denied('already_charged');
    const used = await countCharges(transaction, deviceId, at);
    if (used > allowance) throw new Denied('no_credits');
    if (Number(counted.rows[0]?.calls) > callsPerDay) throw new Denied('daily_cap');

    const thisHold = sql`request_id = ${requestId} AND held_until = ${heldUntil}`;
    return {
      balance: balanceAt(at, allowance - used),
      async settle() {
        if (clock.now() >= heldUntil) return false;
        const settled = await sql`UPDATE charges SET held_until = NULL WHERE ${thisHold}`.execute(
          db,
        );
        return Boolean(settled.numAffectedRows);
      },
      async refund() {
        await sql`DELETE FROM charges WHERE ${thisHold}`.execute(db);
      },
    };
  }

  return {
    async balance({ deviceId, allowance }) {
      const at = clock.now();
      return balanceAt(at, allowance - (await countCharges(db, deviceId, at)));
    },
    async hold(account, requestId) {
      try {
        return await db.transaction().execute((within) => charge(within, account, requestId));
      } catch (error) {
        if (error instanceof Denied) return error.denial;
        throw error;
      }
    },
  };
}
