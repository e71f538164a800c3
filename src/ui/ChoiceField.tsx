import type { ReactElement } from 'react';

import { Chip, ChipCloud } from './Chip';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. `label` is only spoken. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <ChipCloud label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipCloud>
  );
}

export function ChoiceField<Value>({
  hint,
  error,
  ...choices
}: ChoicesProps<Value> & FieldProps): ReactElement {
  return (
    <Field label={choices.label} hint={hint} error={error}>
      <Choices {...choices} />
    </Field>
  );
}

/** Options from a table of labels, in its order. */
export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
