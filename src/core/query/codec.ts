import * as z from 'zod/mini';

import { PERIOD_OFFSETS, PERIOD_UNITS } from './periods';
import {
  BUILT_IN_SORTS,
  propertyIdOf,
  QUERY_VERSION,
  type ItemQuery,
  type Sort,
  type Subject,
} from './query';
import { BUILT_IN_SUBJECTS, isBuiltIn, MAX_DAYS, comparisonFits } from './subjects';

const MAX_CONDITIONS = 200;

const naming = <T>(isKnown: (name: string) => boolean) =>
  z.custom<T>((name) => typeof name === 'string' && (isKnown(name) || !!propertyIdOf(name)));
const subject = naming<Subject>(isBuiltIn);
const operand = z.nullable(z.string());

const condition = z
  .discriminatedUnion('op', [
    z.object({
      subject,
      op: z.enum(['anyOf', 'noneOf']),
      values: z.array(operand).check(z.minLength(1)),
      orNamed: z.optional(z.string()),
    }),
    z.object({
      subject,
      op: z.enum(['equals', 'contains']),
      value: z.string().check(z.minLength(1)),
    }),
    z.object({ subject, op: z.literal('range'), min: operand, max: operand }),
    z.object({
      subject,
      op: z.enum(['nextDays', 'lastDays']),
      days: z.int().check(z.gte(0), z.lte(MAX_DAYS)),
    }),
    z.object({
      subject,
      op: z.literal('period'),
      unit: z.enum(PERIOD_UNITS),
      offset: z.literal(PERIOD_OFFSETS),
    }),
    z.object({ subject, op: z.enum(['set', 'unset', 'past', 'notPast']) }),
  ])
  .check(
    z.refine(
      (each) => !isBuiltIn(each.subject) || comparisonFits(each, BUILT_IN_SUBJECTS[each.subject]),
    ),
  );

export const itemQuerySchema: z.ZodMiniType<ItemQuery> = z.object({
  version: z.literal(QUERY_VERSION),
  text: z.string(),
  conditions: z.array(condition).check(
    z.maxLength(MAX_CONDITIONS),
    z.refine((all) => new Set(all.map((each) => each.subject)).size === all.length),
  ),
  sort: z.nullable(
    z.object({
      by: naming<Sort['by']>((name) => BUILT_IN_SORTS.some((sort) => sort === name)),
      descending: z.boolean(),
    }),
  ),
  formerNames: z.optional(z.record(z.string(), z.string())),
});

/** For links. The router decodes a parameter more than once, so no percent sign may be in it. */
export function encodeQuery(query: ItemQuery): string {
  return JSON.stringify(query).replace(/%/g, '\\u0025');
}

/** Null for anything that is not a query of this version. */
export function decodeQuery(text: string): ItemQuery | null {
  try {
    return itemQuerySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
