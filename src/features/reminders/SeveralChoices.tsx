import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipCloud } from '@/ui/Chip';
import type { Option } from '@/ui/ChoiceField';
import { Field, type FieldProps } from '@/ui/Field';

interface SeveralChoicesProps<Value> extends FieldProps {
  options: readonly (Option<Value> & { spokenLabel?: string })[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function SeveralChoices<Value>({
  options,
  values,
  onChange,
  ...field
}: SeveralChoicesProps<Value>): ReactElement {
  const toggle = (value: Value): void =>
    onChange(values.includes(value) ? values.filter((each) => each !== value) : [...values, value]);
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label}>
        <ChipCloud>
          {options.map(({ value, ...labels }) => (
            <Chip
              key={String(value)}
              role="checkbox"
              {...labels}
              selected={values.includes(value)}
              onPress={() => toggle(value)}
            />
          ))}
        </ChipCloud>
      </View>
    </Field>
  );
}
