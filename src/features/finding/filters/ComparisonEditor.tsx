import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { operandFormat } from '@/core/query/operands';
import { PERIODS } from '@/core/query/periods';
import type { Operator, Subject } from '@/core/query/query';
import { holdsDays, OPERATORS, type SubjectType } from '@/core/query/subjects';
import {
  parseTypedComparison,
  toTypedComparison,
  type TypedProblems,
  type TypedComparison,
} from '@/core/query/typedComparison';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { filterCopy } from '@/i18n/filters';
import { lendingCopy } from '@/i18n/lending';
import { describeProblem } from '@/i18n/problems';
import { ChoiceField, Choices } from '@/ui/ChoiceField';
import { DateField } from '@/ui/DateField';
import { FieldNote } from '@/ui/Field';
import { Inline } from '@/ui/layout';
import { Segments } from '@/ui/Segments';
import { SIGNED_KEYPAD, TextField } from '@/ui/TextField';

import type { EditorProps } from './types';

const QUICK_DAYS = [7, 14, 30, 90].map((days) => ({
  value: String(days),
  label: filterCopy.dayCount(days),
}));
const PERIOD_OPTIONS = PERIODS.map((period, value) => ({
  value,
  label: filterCopy.period(period),
}));
const KEYPADS = { amount: 'decimal-pad', number: SIGNED_KEYPAD } as const;

function operatorName(op: Operator, type: SubjectType, subject: Subject): string {
  if (subject === 'lentTo' && (op === 'set' || op === 'unset')) return lendingCopy.operators[op];
  if (type === 'file') return op === 'set' ? filterCopy.has : filterCopy.hasNot;
  return type === 'amount' && op === 'unset' ? filterCopy.noValue : filterCopy.operators[op];
}

/** Any condition that is not a list of options: an operator, and the operands that it takes. */
export function ComparisonEditor({
  subject,
  type,
  name,
  comparison,
  onChange,
}: EditorProps): ReactElement {
  const { locale } = useApp();
  const { money } = useOwnerSetup();
  const format = operandFormat(type, money, locale);
  const [typed, setTyped] = useState(() =>
    toTypedComparison(comparison, OPERATORS[type][0], format),
  );
  const { problems } = parseTypedComparison(typed, format, locale);
  const { op, period } = typed;

  function update(part: Partial<TypedComparison>): void {
    const next = { ...typed, ...part };
    const parsed = parseTypedComparison(next, format, locale);
    setTyped(next);
    onChange(parsed.problems ? 'invalid' : parsed.comparison);
  }

  function input(key: keyof TypedProblems, label: string): ReactElement {
    const problem = problems?.[key];
    const field = {
      label,
      spokenLabel: filterCopy.part(name, label),
      value: typed[key],
      error: problem && describeProblem(problem),
    };
    const set = (text: string): void => update({ [key]: text });
    if (key !== 'days' && holdsDays(type)) return <DateField {...field} onChange={set} />;
    const keypad =
      key === 'days'
        ? 'number-pad'
        : type === 'amount' || type === 'number'
          ? KEYPADS[type]
          : 'default';
    return <TextField {...field} onChangeText={set} keyboardType={keypad} autoCorrect={false} />;
  }

  // A date has more operators than fit side by side.
  const Modes = holdsDays(type) ? Choices : Segments;
  const hints = [
    filterCopy.perPiece(money.currency),
    ...(subject === 'value' ? [filterCopy.valueFallback] : []),
  ];
  return (
    <>
      <Modes<Operator | null>
        label={filterCopy.match(name)}
        options={OPERATORS[type].map((value) => ({
          value,
          label: operatorName(value, type, subject),
        }))}
        // With no operand to leave blank, "no condition" shows as no operator.
        value={type === 'file' && !comparison ? null : op}
        onChange={(chosen) => chosen && update({ op: chosen })}
      />
      {(op === 'equals' || op === 'contains') && input('value', filterCopy.operators[op])}
      {op === 'range' && (
        <Inline wrap style={styles.ends}>
          <View style={styles.end}>{input('min', filterCopy.from)}</View>
          <View style={styles.end}>{input('max', filterCopy.to)}</View>
        </Inline>
      )}
      {type === 'amount' && op === 'range' && <FieldNote hint={hints.join(' ')} />}
      {op === 'period' && (
        <ChoiceField
          label={filterCopy.periods}
          options={PERIOD_OPTIONS}
          value={PERIODS.findIndex(
            ({ unit, offset }) => unit === period?.unit && offset === period.offset,
          )}
          onChange={(index) => update({ period: PERIODS[index] })}
        />
      )}
      {(op === 'nextDays' || op === 'lastDays') && (
        <>
          <ChoiceField
            label={filterCopy.quickDays}
            options={QUICK_DAYS}
            value={typed.days}
            onChange={(days) => update({ days })}
          />
          {input('days', filterCopy.days[op])}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ends: { alignItems: 'flex-start' },
  end: { flexGrow: 1, flexBasis: 150 },
});
