import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';
import * as z from 'zod/mini';

import {
  ASSIST_ROUTES,
  assistRequest,
  creditsRequest,
  MAX_BASE64_LENGTH,
} from '@/core/assist/wire';
import type { Clock } from '@/core/model';

import type { AssistService } from './assistService';
import { bytesInFlight, onlyOrigins, rateLimit, refuse } from './guards';
import { logFault } from './log';
import type { ServerSettings } from './settings';

// zod/mini words no errors until it is given a language.
z.config(z.locales.en());

/** Room for everything in a request but its file. */
const ENVELOPE_BYTES = 64 * 1024;
const LARGEST_BODY_BYTES = ENVELOPE_BYTES + MAX_BASE64_LENGTH;

const atMost = (maxSize: number): MiddlewareHandler =>
  bodyLimit({ maxSize, onError: (c) => refuse(c, { error: 'too_large' }) });

async function readBody<T>(c: Context, schema: z.ZodMiniType<T>): Promise<T> {
  // Hono's own `json` would keep the body's text for as long as the model works.
  const body: unknown = await c.req.raw.json().catch(() => {
    throw new HTTPException(400, { message: 'The body is not JSON' });
  });
  const parsed = schema.safeParse(body);
  if (parsed.success) return parsed.data;
  const causes = parsed.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
  );
  throw new HTTPException(400, { message: causes.join('; ') });
}

export function createRoutes(service: AssistService, settings: ServerSettings, clock: Clock): Hono {
  const { ALLOWED_ORIGINS: origins, REQUESTS_PER_MINUTE, TRUSTED_PROXIES } = settings;
  const limited = rateLimit(REQUESTS_PER_MINUTE, TRUSTED_PROXIES, clock);
  const budgeted = bytesInFlight(settings.MEGABYTES_IN_FLIGHT * 1e6, LARGEST_BODY_BYTES);
  const crossOrigin = cors({ origin: origins, allowMethods: ['POST'], maxAge: 600 });

  return new Hono()
    .get(ASSIST_ROUTES.health, (c) => c.json({ status: 'ok' }))
    .use('/v1/*', onlyOrigins(origins), (c, next) =>
      c.req.header('origin') ? crossOrigin(c, next) : next(),
    )
    .post(ASSIST_ROUTES.credits, limited, atMost(ENVELOPE_BYTES), async (c) =>
      c.json(await service.credits(await readBody(c, creditsRequest))),
    )
    .post(ASSIST_ROUTES.assist, limited, budgeted, atMost(LARGEST_BODY_BYTES), async (c) => {
      const reply = await service.assist(await readBody(c, assistRequest), c.req.raw.signal);
      return 'error' in reply ? refuse(c, reply) : c.json(reply);
    })
    .onError((error, c) => {
      if (error instanceof HTTPException) {
        return refuse(c, { error: 'bad_request', detail: error.message });
      }
      logFault('A request', error);
      return refuse(c, { error: 'server_error' });
    });
}
