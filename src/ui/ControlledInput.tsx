import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * In a layer, the opener's new `value` arrives one commit after the key. A phone's field would
 * put the old text back meanwhile, which moves the caret, so what was typed bridges that commit.
 */
export function ControlledInput({
  value,
  onChangeText,
  ...input
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const [justTyped, setJustTyped] = useState<string | null>(null);
  if (justTyped === value) setJustTyped(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It joins the layer's own update.
  useLayoutEffect(() => setJustTyped(null), [justTyped]);
  return (
    <TextInput
      {...input}
      value={justTyped ?? value}
      onChangeText={(text) => {
        setJustTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}
