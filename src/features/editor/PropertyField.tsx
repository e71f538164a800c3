import type { ReactElement } from 'react';

import type { PropertyDef } from '@/core/model';
import { NO, YES } from '@/core/properties';
import { commonCopy } from '@/i18n/common';
import { ChoiceField } from '@/ui/ChoiceField';
import { DateField } from '@/ui/DateField';
import { PickerField } from '@/ui/Picker';
import { SIGNED_KEYPAD, TextField } from '@/ui/TextField';

interface PropertyFieldProps {
  property: PropertyDef;
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

const YES_OR_NO = [
  { value: YES, label: commonCopy.yes },
  { value: NO, label: commonCopy.no },
  { value: '', label: commonCopy.notSet },
];

export function PropertyField({
  property,
  onChange,
  autoFocus,
  ...state
}: PropertyFieldProps): ReactElement {
  const field = { ...state, label: property.name };
  switch (property.type) {
    case 'text':
      return (
        <TextField {...field} onChangeText={onChange} autoCorrect={false} autoFocus={autoFocus} />
      );
    case 'number':
      return <TextField {...field} onChangeText={onChange} keyboardType={SIGNED_KEYPAD} />;
    case 'date':
      return <DateField {...field} onChange={onChange} />;
    case 'boolean':
      return <ChoiceField {...field} options={YES_OR_NO} onChange={onChange} />;
    case 'choice':
      return (
        <PickerField
          {...field}
          value={field.value || null}
          noneLabel={commonCopy.notSet}
          options={property.choices.map((choice) => ({ value: choice, label: choice }))}
          onChange={(choice) => onChange(choice ?? '')}
        />
      );
  }
}
