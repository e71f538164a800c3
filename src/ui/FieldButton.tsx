import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonCopy } from '@/i18n/common';

import { AppText } from './AppText';
import { IconButton, type Icon } from './Button';
import { Field, useFieldBox, type FieldProps } from './Field';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { space, useTheme } from './theme';

interface FieldButtonProps extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: Icon;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen somewhere else, such as in a sheet or the system's picker. */
export function FieldButton({
  text,
  placeholder,
  icon: Glyph,
  onPress,
  onClear,
  ...field
}: FieldButtonProps): ReactElement {
  const { colors } = useTheme();
  const name = field.spokenLabel ?? field.label;
  const clear = text === undefined ? undefined : onClear;
  return (
    <Field {...field}>
      <View style={[useFieldBox(field.error), layout.inline]}>
        <Tappable
          label={commonCopy.fieldValue(name, text ?? placeholder)}
          onPress={onPress}
          style={styles.value}
        >
          <AppText
            tone={text === undefined ? 'muted' : 'text'}
            numberOfLines={2}
            style={layout.grow}
          >
            {text ?? placeholder}
          </AppText>
          {!clear && <Glyph size={20} color={colors.muted} />}
        </Tappable>
        {clear && (
          <IconButton icon={X} tone="muted" label={commonCopy.clearField(name)} onPress={clear} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
