import { parseWholeNumber, type NumberMarks } from '../numbers';
import { optional, type Problem } from '../parsed';
import type { OperandFormat } from './operands';
import type { Operator, Test } from './query';
import { MAX_DAYS } from './subjects';

/** A condition while it is being typed. Each operator keeps its own text. */
export interface TypedTest {
  op: Operator;
  value: string;
  min: string;
  max: string;
  days: string;
}

export type TypedProblems = Partial<Record<Exclude<keyof TypedTest, 'op'>, Problem>>;

export function toTypedTest(
  test: Test | undefined,
  defaultOp: Operator,
  { toInput }: OperandFormat,
): TypedTest {
  const text = (operand: string | null): string => (operand === null ? '' : toInput(operand));
  return {
    op: test?.op ?? defaultOp,
    value: test && 'value' in test ? text(test.value) : '',
    min: test && 'min' in test ? text(test.min) : '',
    max: test && 'max' in test ? text(test.max) : '',
    days: test && 'days' in test ? String(test.days) : '',
  };
}

/** The test is null while nothing is typed, and where there are problems. */
export function parseTypedTest(
  typed: TypedTest,
  format: OperandFormat,
  marks: NumberMarks,
): { test: Test | null; problems?: TypedProblems } {
  const { op } = typed;
  const refuse = (problems: TypedProblems) => ({ test: null, problems });
  switch (op) {
    case 'equals':
    case 'contains': {
      const value = optional(typed.value, format.parse);
      if (!value.ok) return refuse({ value: value.problem });
      return { test: value.value === null ? null : { op, value: value.value } };
    }
    case 'range': {
      const [min, max] = [optional(typed.min, format.parse), optional(typed.max, format.parse)];
      if (!min.ok || !max.ok)
        return refuse({
          min: min.ok ? undefined : min.problem,
          max: max.ok ? undefined : max.problem,
        });
      if (min.value !== null && max.value !== null && format.isReversed(min.value, max.value)) {
        return refuse({ max: { kind: 'reversedRange' } });
      }
      return {
        test: (min.value ?? max.value) === null ? null : { op, min: min.value, max: max.value },
      };
    }
    case 'nextDays':
    case 'lastDays': {
      const days = optional(typed.days, (text) =>
        parseWholeNumber(text, marks, { min: 0, max: MAX_DAYS }),
      );
      if (!days.ok) return refuse({ days: days.problem });
      return { test: days.value === null ? null : { op, days: days.value } };
    }
    case 'anyOf':
    case 'noneOf':
      return { test: null };
    default:
      return { test: { op } };
  }
}
