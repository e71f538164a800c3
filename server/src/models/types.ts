import type { AssistRequest } from '@/core/assist/wire';

/** All that a model learns of a request: no ids and no purchase. */
export type Question = Pick<AssistRequest, 'task' | 'currency' | 'text' | 'file'>;

export interface Model {
  isStandIn: boolean;
  /** Gives the answer's fields unchecked, or null where it held no JSON. Throws if none came. */
  ask: (question: Question, signal: AbortSignal) => Promise<object | null>;
}
