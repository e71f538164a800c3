import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { ControlledInput } from './ControlledInput';
import { Field, useFieldBox, type FieldProps } from './Field';
import { space, TAP_SIZE, useTheme } from './theme';
import { FONTS } from './theme/fonts';

/** The decimal keypad of an iPhone has no minus. */
export const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  spokenLabel,
  hint,
  error,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const box = useFieldBox(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <ControlledInput
        aria-label={spokenLabel ?? label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        autoComplete="off"
        {...input}
        style={[box, inputStyles.text, input.multiline && inputStyles.tall, { color: colors.text }]}
      />
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  text: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  tall: { minHeight: TAP_SIZE * 2.25, paddingVertical: space.md, textAlignVertical: 'top' },
});
