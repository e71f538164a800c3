/** Why typed input cannot be used. `i18n/problems.ts` words each one. */
export type Problem =
  | { kind: 'required' | 'notANumber' | 'negative' | 'notWhole' | 'notADate' | 'notAChoice' }
  | { kind: 'reversedRange' }
  | { kind: 'ambiguousMark'; mark: string }
  | { kind: 'otherCurrency'; currency: string }
  | { kind: 'tooManyDecimals' | 'tooLong' | 'tooSmall' | 'tooLarge'; limit: number };

export type Parsed<T> = { ok: true; value: T } | { ok: false; problem: Problem };

export const accept = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const reject = (problem: Problem): Parsed<never> => ({ ok: false, problem });

/** Blank input is "not set"; anything else must satisfy `parse`. */
export function optional<T>(text: string, parse: (text: string) => Parsed<T>): Parsed<T | null> {
  return /^[\s\p{Cc}]*$/u.test(text) ? accept(null) : parse(text);
}
