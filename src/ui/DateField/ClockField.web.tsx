import type { ReactElement, SyntheticEvent } from 'react';

import { LAST_DAY } from '@/core/days';

import { Field, useFieldBox } from '../Field';
import { space, useTheme } from '../theme';
import { FONTS } from '../theme/fonts';
import type { ClockFieldProps } from './types';

// Browsers report a half-typed date as empty, which would be saved as "no date" without a word.
const HALF_TYPED = '?';

export function ClockField({
  mode,
  value,
  onChange,
  ...field
}: ClockFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { colors, scheme } = useTheme();
  const box = useFieldBox(field.error);

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.validity.badInput ? HALF_TYPED : input.value;
    if (typed !== value) onChange(typed);
  }

  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.spokenLabel ?? field.label}
        aria-invalid={Boolean(field.error)}
        max={mode === 'date' ? LAST_DAY : undefined}
        value={value === HALF_TYPED ? '' : value}
        onChange={report}
        onBlur={report}
        style={{
          ...box,
          width: '100%',
          boxSizing: 'border-box',
          borderStyle: 'solid',
          padding: `0 ${space.md}px`,
          font: `16px ${FONTS.regular}`,
          color: value ? colors.text : colors.muted,
          colorScheme: scheme,
        }}
      />
    </Field>
  );
}
