import { parseDay } from '../days';
import { LIMITS } from '../limits';
import { toMajor, toMinor, type Money } from '../money';
import { parseNumber, showNumber, type NumberMarks } from '../numbers';
import { accept, type Parsed } from '../parsed';
import { parseLine } from '../text';
import { holdsDays, type SubjectType } from './subjects';

/** Between what is typed into a condition and what the query stores. */
export interface OperandFormat {
  parse: (text: string) => Parsed<string>;
  toInput: (operand: string) => string;
  isReversed: (min: string, max: string) => boolean;
}

export function operandFormat(type: SubjectType, money: Money, marks: NumberMarks): OperandFormat {
  const asText = {
    toInput: (operand: string) => operand,
    isReversed: (min: string, max: string) => min > max,
  };
  if (holdsDays(type)) return { ...asText, parse: parseDay };
  const isReversed = (min: string, max: string): boolean => Number(min) > Number(max);
  switch (type) {
    case 'amount':
      return {
        parse(text) {
          const parsed = money.parse(text);
          return parsed.ok ? accept(toMajor(parsed.value, money.currency)) : parsed;
        },
        toInput: (major) => money.toInput(toMinor(major, money.currency)),
        isReversed,
      };
    case 'number':
      return {
        parse: (text) => parseNumber(text, marks),
        toInput: (number) => showNumber(number, marks),
        isReversed,
      };
    default:
      return { ...asText, parse: (text) => parseLine(text, LIMITS.propertyTextLength) };
  }
}
