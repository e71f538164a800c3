import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';

import { createAdaptorServer } from '@hono/node-server';
import type { Hono } from 'hono';

import { ASSIST_LIMITS } from '@/core/assist/wire';
import type { Clock } from '@/core/model';

import { createAssistService } from './assistService';
import { openLedgerDatabase } from './ledger/database';
import { createLedger } from './ledger/ledger';
import { createCompatibleModel } from './models/openAiCompatible';
import { createStandInModel } from './models/standIn';
import { noPurchases, testPurchases } from './purchases';
import { createRoutes } from './routes';
import { readServerSettings, type Environment } from './settings';

const MONTHLY_CREDITS = { free: 10, premium: 200 };
// A stalled upload would keep its share of the bytes in flight for Node's default of five minutes.
const UPLOAD_DEADLINE = {
  requestTimeout: 2 * ASSIST_LIMITS.waitMs,
  connectionsCheckingInterval: 5000,
};

interface CreditServer {
  /** Answers under `/v1` only, so other routes can share it. */
  app: Hono;
  isStandIn: boolean;
  close: () => Promise<void>;
}

/** Builds the server from its settings, without listening. */
export async function openCreditServer(
  environment: Environment,
  clock: Clock = Date,
): Promise<CreditServer> {
  const settings = readServerSettings(environment);
  const { MODEL_URL, MODEL_NAME, MODEL_KEY, STAND_IN } = settings;
  const model =
    MODEL_URL && MODEL_NAME
      ? createCompatibleModel(MODEL_URL, MODEL_NAME, MODEL_KEY)
      : createStandInModel({ malformed: STAND_IN === 'malformed' });
  const { isStandIn } = model;
  const db = await openLedgerDatabase(settings);
  const service = createAssistService({
    ledger: createLedger(db, clock, settings.MODEL_CALLS_PER_DAY),
    model,
    verifier: (settings.ACCEPT_TEST_PURCHASES ?? isStandIn) ? testPurchases : noPurchases,
    monthlyCredits: isStandIn && STAND_IN === 'refuse' ? { free: 0, premium: 0 } : MONTHLY_CREDITS,
    timeoutMs: settings.MODEL_TIMEOUT_MS,
  });
  return { app: createRoutes(service, settings, clock), isStandIn, close: () => db.destroy() };
}

/** Listens on HOST and PORT. Closing lets the calls under way finish. */
export async function startCreditServer(
  environment: Environment,
): Promise<Omit<CreditServer, 'app'> & { url: string }> {
  const { HOST, PORT } = readServerSettings(environment);
  const { app, isStandIn, close } = await openCreditServer(environment);
  const listener = createAdaptorServer({ fetch: app.fetch, serverOptions: UPLOAD_DEADLINE });
  await once(listener.listen(PORT, HOST), 'listening').catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const { port } = listener.address() as AddressInfo;
  return {
    url: `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`,
    isStandIn,
    async close() {
      await once(listener.close(), 'close');
      await close();
    },
  };
}
