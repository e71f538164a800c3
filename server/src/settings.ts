import { z } from 'zod';

import { ASSIST_LIMITS } from '@/core/assist/wire';

export type Environment = Record<string, string | undefined>;

const whole = (min: number, max = Number.MAX_SAFE_INTEGER): z.ZodCoercedNumber =>
  z.coerce.number().int().min(min).max(max);
const webAddress = z.url({ protocol: /^https?$/, error: 'Must be an http or https address' });

const schema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: whole(0, 65_535).default(8787),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Must begin with postgres://')
      .optional(),
    ALLOWED_ORIGINS: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(webAddress.transform((address) => new URL(address).origin)))
      .default([]),
    MODEL_URL: webAddress.optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_KEY: z.string().optional(),
    MODEL_TIMEOUT_MS: whole(1, ASSIST_LIMITS.waitMs - 1000).default(12_000),
    STAND_IN: z.enum(['answer', 'refuse', 'malformed']).default('answer'),
    ACCEPT_TEST_PURCHASES: z.stringbool().optional(),
    REQUESTS_PER_MINUTE: whole(1).default(120),
    // At least twice the largest request.
    MEGABYTES_IN_FLIGHT: whole(15).default(24),
    MODEL_CALLS_PER_DAY: whole(0, 2 ** 31 - 1).default(2000),
    TRUSTED_PROXIES: whole(0).default(0),
  })
  // Half a model's settings must not pass for none, which would hand out samples.
  .refine(
    ({ MODEL_URL, MODEL_NAME, MODEL_KEY }) =>
      (MODEL_URL && MODEL_NAME) || !(MODEL_URL ?? MODEL_NAME ?? MODEL_KEY),
    'A model needs both MODEL_URL and MODEL_NAME',
  );

export type ServerSettings = z.infer<typeof schema>;

/** A blank setting counts as unset. An error names the setting, never its value. */
export function readServerSettings(environment: Environment): ServerSettings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(`Check the settings:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
