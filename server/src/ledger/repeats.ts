import { sql } from 'kysely';

import { ASSIST_LIMITS } from '@/core/assist/wire';

import type { LedgerDatabase } from './database';

/** All that the ledger learns of a request. The hash covers the device too. */
export interface Ticket {
  requestId: string;
  contentHash: string;
}

/** Opens a request's time for repeats, and forgets the hashes of those whose time is over. */
export async function allowRepeats(
  db: LedgerDatabase,
  { requestId, contentHash }: Ticket,
  at: number,
): Promise<void> {
  const { repeats, repeatWithinMs } = ASSIST_LIMITS;
  await sql`DELETE FROM repeats WHERE open_until <= ${at} OR request_id = ${requestId}`.execute(db);
  await sql`
    INSERT INTO repeats (request_id, content_hash, tries_left, open_until)
    VALUES (${requestId}, ${contentHash}, ${repeats}, ${at + repeatWithinMs})`.execute(db);
}

/** False for other content, and once the tries or the time are used up. */
export async function takeRepeat(
  db: LedgerDatabase,
  { requestId, contentHash }: Ticket,
  at: number,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    UPDATE repeats SET tries_left = tries_left - 1
    WHERE request_id = ${requestId} AND content_hash = ${contentHash}
      AND tries_left > 0 AND open_until > ${at}`.execute(db);
  return Boolean(numAffectedRows);
}

export async function returnRepeat(db: LedgerDatabase, { requestId }: Ticket): Promise<void> {
  await sql`
    UPDATE repeats SET tries_left = tries_left + 1 WHERE request_id = ${requestId}`.execute(db);
}
