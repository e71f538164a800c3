import type { ReactElement } from 'react';

import type { TypedField } from '@/core/itemEntry';
import { GROUP_KINDS } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { DateField } from '@/ui/DateField';
import { Column, Section } from '@/ui/layout';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { AttachmentsField } from '../capture/AttachmentsField';
import { GroupPickerField } from '../organize/GroupPicker';
import { PropertyField } from './PropertyField';
import type { EntryFieldsProps } from '../entry/types';

export const MAIN_FIELDS = ['name', 'currentValue'];

function bind({ entry, onChange, errorOf }: EntryFieldsProps, key: TypedField): TextFieldProps {
  return {
    label: itemCopy.fields[key],
    value: entry[key],
    error: errorOf(key),
    onChangeText: (text) => onChange({ [key]: text }),
  };
}

function DayInput({ form, field }: { form: EntryFieldsProps; field: TypedField }): ReactElement {
  const { label, value, error, onChangeText } = bind(form, field);
  return <DateField label={label} value={value} error={error} onChange={onChangeText} />;
}

export function MainFields({
  autoFocus,
  ...form
}: EntryFieldsProps & { autoFocus: boolean }): ReactElement {
  const { entry, onChange } = form;
  const { money } = useOwnerSetup();
  return (
    <>
      <TextField {...bind(form, 'name')} autoFocus={autoFocus} />
      {GROUP_KINDS.map((kind) => (
        <GroupPickerField
          key={kind}
          kind={kind}
          value={entry[`${kind}Id`]}
          onChange={(id) => onChange({ [`${kind}Id`]: id })}
        />
      ))}
      <TextField
        {...bind(form, 'currentValue')}
        onChangeText={(currentValue) =>
          onChange({ currentValue, valueSource: 'manual', valueNote: null })
        }
        inputMode="decimal"
        hint={entry.valueNote ?? itemCopy.editor.perPiece(money.currency)}
      />
    </>
  );
}

export function MoreFields(form: EntryFieldsProps): ReactElement {
  const { entry, onChange, errorOf } = form;
  const { money, scope } = useOwnerSetup();
  const { properties } = scope.catalog;
  return (
    <>
      <TextField {...bind(form, 'brand')} autoCapitalize="words" />
      <TextField {...bind(form, 'quantity')} inputMode="numeric" selectTextOnFocus />
      <DayInput form={form} field="purchaseDate" />
      <TextField
        {...bind(form, 'purchasePrice')}
        inputMode="decimal"
        hint={itemCopy.editor.perPiece(money.currency)}
      />
      <TextField {...bind(form, 'barcode')} autoCorrect={false} autoCapitalize="characters" />
      <TextField {...bind(form, 'notes')} multiline />
      <Section title={itemCopy.editor.deadlines}>
        <Column gap="lg">
          <DayInput form={form} field="warrantyEnd" />
          <DayInput form={form} field="expiryDate" />
          <DayInput form={form} field="contractEnd" />
        </Column>
      </Section>
      {properties.length > 0 && (
        <Section title={itemCopy.editor.properties}>
          <Column gap="lg">
            {properties.map((property) => (
              <PropertyField
                key={property.id}
                property={property}
                value={entry.properties[property.id] ?? ''}
                error={errorOf(property.id)}
                onChange={(text) =>
                  onChange((current) => ({
                    properties: { ...current.properties, [property.id]: text },
                  }))
                }
              />
            ))}
          </Column>
        </Section>
      )}
      <AttachmentsField {...form} />
    </>
  );
}
