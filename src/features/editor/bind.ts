import type { TypedField } from '@/core/itemEntry';
import { itemCopy } from '@/i18n/items';
import type { TextFieldProps } from '@/ui/TextField';

import type { EntryFieldsProps } from '../entry/types';

export function bind(
  { entry, onChange, errorOf }: EntryFieldsProps,
  key: TypedField,
): TextFieldProps {
  return {
    label: itemCopy.fields[key],
    value: entry[key],
    error: errorOf(key),
    onChangeText: (text) => onChange({ [key]: text }),
  };
}
