import * as z from 'zod/mini';

import { LIMITS } from '../limits';
import { isKnownCurrency } from '../money';
import { clipLine } from '../text';

/** A change that an installed app could not read needs a new prefix. */
export const ASSIST_ROUTES = {
  assist: '/v1/assist',
  credits: '/v1/credits',
  health: '/v1/health',
} as const;

export const ASSIST_LIMITS = {
  /** How long the app waits. The server gives up on the model sooner. */
  waitMs: 15_000,
  /** How often, and for how long, a charged request may be sent again uncharged. */
  repeats: 2,
  repeatWithinMs: 10 * 60_000,
  imageEdge: 1024,
  fileBytes: 5 * 1024 * 1024,
  textLength: 2000,
  noteLength: 1000,
} as const;

export const MAX_BASE64_LENGTH = Math.ceil(ASSIST_LIMITS.fileBytes / 3) * 4;

// Looks for a flaw, since a pattern that spans megabytes can overflow the engine's stack.
const isBase64 = (text: string): boolean => !/^$|^=|[^A-Za-z0-9+/=]|=[^=]|===/.test(text);

export const ERROR_STATUS = {
  bad_request: 400,
  no_credits: 402,
  origin_refused: 403,
  already_charged: 409,
  too_large: 413,
  too_many_requests: 429,
  server_error: 500,
  malformed_answer: 502,
  model_error: 502,
  daily_cap: 503,
  model_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

const id = z.uuid().check(z.toLowerCase());
const currency = z
  .string()
  .check(z.trim(), z.toUpperCase(), z.refine(isKnownCurrency, 'Not an ISO 4217 code'));

export const creditsRequest = z.object({
  deviceId: id,
  purchase: z.optional(z.object({ paymentRef: z.string().check(z.maxLength(16_384)) })),
});
export type CreditsRequest = z.infer<typeof creditsRequest>;

const sentFile = z
  .object({
    mime: z.enum(['image/jpeg', 'application/pdf']),
    data: z.string().check(z.maxLength(MAX_BASE64_LENGTH), z.refine(isBase64, 'Not base64')),
  })
  .check(z.refine(({ mime, data }) => mime !== 'image/jpeg' || /^\/9j\//.test(data), 'Not a JPEG'));
export type SentFile = z.infer<typeof sentFile>;

export const assistRequest = z
  .extend(creditsRequest, {
    requestId: id,
    task: z.enum(['recognize', 'invoice', 'value']),
    currency,
    text: z.optional(z.string().check(z.trim(), z.maxLength(ASSIST_LIMITS.textLength))),
    file: z.optional(sentFile),
  })
  .check(
    z.refine(({ task, text, file }) => file || (task !== 'invoice' && text), {
      error: 'An invoice needs a file, and the other tasks a file or text',
    }),
    z.refine(({ task, file }) => task === 'invoice' || file?.mime !== 'application/pdf', {
      error: 'Only an invoice can be a PDF',
    }),
  );
export type AssistRequest = z.infer<typeof assistRequest>;
export type Task = AssistRequest['task'];

const line = (limit: number): z.ZodMiniString<string> =>
  z.string().check(
    z.overwrite((text) => clipLine(text, limit)),
    z.minLength(1),
  );
/** In major units, per piece. */
const amount = z.number().check(z.gte(0), z.lte(LIMITS.amountMinor / 100));

export const suggestionSchema = z.discriminatedUnion('task', [
  z.object({
    task: z.literal('recognize'),
    name: line(LIMITS.nameLength),
    category: z.nullable(line(LIMITS.labelLength)),
    description: z.nullable(line(ASSIST_LIMITS.noteLength)),
  }),
  z
    .object({
      task: z.literal('invoice'),
      date: z.nullable(z.iso.date().check(z.regex(/^[1-9]/))),
      price: z.nullable(amount),
      currency: z.nullable(currency),
      seller: z.nullable(line(LIMITS.nameLength)),
    })
    .check(z.refine(({ date, price, seller }) => (date ?? price ?? seller) !== null)),
  z.object({
    task: z.literal('value'),
    value: amount,
    currency,
    sourceNote: line(ASSIST_LIMITS.noteLength),
  }),
]);
export type Suggestion = z.infer<typeof suggestionSchema>;

export const balanceSchema = z.object({
  remaining: z.int().check(z.gte(0)),
  periodEnd: z.iso.datetime(),
});
export type CreditBalance = z.infer<typeof balanceSchema>;

export const answerSchema = z.object({
  suggestion: suggestionSchema,
  balance: balanceSchema,
  /** True where the stand-in answered. */
  sample: z.boolean(),
});
export type Answer = z.infer<typeof answerSchema>;

export const failureSchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  detail: z.optional(z.string()),
  balance: z.optional(balanceSchema),
  /** With `already_charged`: the first call has not ended, so a later repeat may succeed. */
  underWay: z.optional(z.boolean()),
});
export type Failure = z.infer<typeof failureSchema>;
