import { ITEM_FIELDS } from './itemFields';
import type { Condition } from './query/query';

export const GONE_REASONS = ITEM_FIELDS.goneReason.options;
export type GoneReason = (typeof GONE_REASONS)[number];

// A query without a condition on `gone` asks only about what is still owned.
export const NO_LONGER_OWNED: Condition = {
  subject: 'gone',
  op: 'anyOf',
  values: [...GONE_REASONS],
};
export const EVER_OWNED: Condition = {
  subject: 'gone',
  op: 'anyOf',
  values: [...GONE_REASONS, null],
};

export const asksAboutGone = (conditions: readonly Condition[]): boolean =>
  conditions.some(({ subject }) => subject === 'gone');
