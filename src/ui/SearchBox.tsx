import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { commonCopy } from '@/i18n/common';

import { IconButton } from './Button';
import { ControlledInput } from './ControlledInput';
import { useFieldBox } from './Field';
import { inputStyles } from './TextField';
import { space, TAP_SIZE, useTheme } from './theme';

interface SearchBoxProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A button at the end, shown while the box is empty. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

const Magnifier = memo(function Magnifier(): ReactElement {
  return (
    <View style={styles.start}>
      <Search size={20} color={useTheme().colors.muted} />
    </View>
  );
});

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Pick<SearchBoxProps, 'onChangeText'>): ReactElement {
  return (
    <View style={styles.end}>
      <IconButton
        icon={X}
        tone="muted"
        label={commonCopy.clearText}
        onPress={() => onChangeText('')}
      />
    </View>
  );
});

export function SearchBox({ label, accessory, ...input }: SearchBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.frame}>
      <ControlledInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...input}
        style={[useFieldBox(), inputStyles.text, styles.input, { color: colors.text }]}
      />
      <Magnifier />
      {input.value === '' ? (
        <View style={styles.end}>{accessory}</View>
      ) : (
        <ClearButton onChangeText={input.onChangeText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: TAP_SIZE },
  start: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  end: { position: 'absolute', right: 0 },
});
