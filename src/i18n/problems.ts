import type { Problem } from '@/core/parsed';
import { Refusal } from '@/core/refusal';
import { isStorageFull } from '@/core/storageFull';

import { commonCopy, count, counted } from './common';

export function describeProblem(problem: Problem): string {
  switch (problem.kind) {
    case 'required':
      return 'This can’t be empty.';
    case 'notANumber':
      return 'This isn’t a number. Use digits and at most one decimal mark.';
    case 'negative':
      return 'An amount can’t be negative.';
    case 'notWhole':
      return 'Enter a whole number.';
    case 'notADate':
      return 'This isn’t a complete date.';
    case 'notAChoice':
      return 'This is not one of the choices.';
    case 'reversedRange':
      return 'The range is reversed: “To” comes before “From”.';
    case 'ambiguousMark':
      return `“${problem.mark}” could mean thousands or decimals here. Leave out the thousands mark.`;
    case 'otherCurrency':
      return `This looks like another currency. Enter the amount in ${problem.currency}.`;
    case 'tooManyDecimals':
      return problem.limit === 0
        ? 'This currency has no decimal places.'
        : `Too many decimal places: this currency has ${problem.limit}.`;
    case 'tooLong':
      return `Too long: use at most ${counted(problem.limit, 'character')}.`;
    case 'tooSmall':
      return `Too small: the least is ${count(problem.limit)}.`;
    case 'tooLarge':
      return `Too large: the most is ${count(problem.limit)}.`;
  }
}

/** Words anything thrown for the owner. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isStorageFull(error)) return commonCopy.diskFull;
  if (error instanceof Error && error.name === 'AsyncRequireError') return commonCopy.notFetched;
  return commonCopy.failed(error instanceof Error ? error.message : String(error));
}
