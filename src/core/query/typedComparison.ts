import { parseWholeNumber, type NumberMarks } from '../numbers';
import { optional, type Problem } from '../parsed';
import type { OperandFormat } from './operands';
import type { Period } from './periods';
import type { Operator, Comparison } from './query';
import { MAX_DAYS } from './subjects';

/** A condition while it is being typed. Each operator keeps its own text. */
export interface TypedComparison {
  op: Operator;
  value: string;
  min: string;
  max: string;
  days: string;
  period: Period | null;
}

export type TypedProblems = Partial<
  Record<Exclude<keyof TypedComparison, 'op' | 'period'>, Problem>
>;

export function toTypedComparison(
  comparison: Comparison | undefined,
  defaultOp: Operator,
  { toInput }: OperandFormat,
): TypedComparison {
  const text = (operand: string | null): string => (operand === null ? '' : toInput(operand));
  return {
    op: comparison?.op ?? defaultOp,
    value: comparison && 'value' in comparison ? text(comparison.value) : '',
    min: comparison && 'min' in comparison ? text(comparison.min) : '',
    max: comparison && 'max' in comparison ? text(comparison.max) : '',
    days: comparison && 'days' in comparison ? String(comparison.days) : '',
    period:
      comparison?.op === 'period' ? { unit: comparison.unit, offset: comparison.offset } : null,
  };
}

/** The comparison is null while nothing is typed, and where there are problems. */
export function parseTypedComparison(
  typed: TypedComparison,
  format: OperandFormat,
  marks: NumberMarks,
): { comparison: Comparison | null; problems?: TypedProblems } {
  const { op } = typed;
  const refuse = (problems: TypedProblems) => ({ comparison: null, problems });
  switch (op) {
    case 'equals':
    case 'contains': {
      const value = optional(typed.value, format.parse);
      if (!value.ok) return refuse({ value: value.problem });
      return { comparison: value.value === null ? null : { op, value: value.value } };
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
        comparison:
          (min.value ?? max.value) === null ? null : { op, min: min.value, max: max.value },
      };
    }
    case 'nextDays':
    case 'lastDays': {
      const days = optional(typed.days, (text) =>
        parseWholeNumber(text, marks, { min: 0, max: MAX_DAYS }),
      );
      if (!days.ok) return refuse({ days: days.problem });
      return { comparison: days.value === null ? null : { op, days: days.value } };
    }
    case 'period':
      return { comparison: typed.period && { op, ...typed.period } };
    case 'anyOf':
    case 'noneOf':
      return { comparison: null };
    default:
      return { comparison: { op } };
  }
}
