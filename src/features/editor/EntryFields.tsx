import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { TypedField } from '@/core/itemEntry';
import { DEADLINE_FIELDS } from '@/core/model';
import type { DatedItem } from '@/core/reminders/renewal';
import { useOwnerSetup } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { DateField } from '@/ui/DateField';
import { Column, Section } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

import { AttachmentsField } from '../capture/AttachmentsField';
import { BarcodeField } from '../capture/BarcodeField';
import { GroupPickerField } from '../organize/GroupPicker';
import { bind } from './bind';
import { CategoryOffer } from './CategoryOffer';
import { RenewalFields, ReturnChoices } from './DeadlineExtras';
import { PropertyField } from './PropertyField';
import type { EntryFieldsProps } from '../entry/types';

const MAIN_FIELDS = ['name', 'currentValue'] as const;
type FoldedField = Exclude<TypedField, (typeof MAIN_FIELDS)[number] | keyof DatedItem>;

export const isMainField = (key: string): boolean => MAIN_FIELDS.some((field) => field === key);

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
      <Column gap="none">
        <GroupPickerField
          kind="category"
          value={entry.categoryId}
          newName={entry.newCategory}
          onChange={(categoryId) => onChange({ categoryId, newCategory: undefined })}
        />
        {entry.name !== '' && !entry.categoryId && !entry.newCategory && (
          <CategoryOffer {...form} />
        )}
      </Column>
      <GroupPickerField
        kind="location"
        value={entry.locationId}
        onChange={(locationId) => onChange({ locationId })}
      />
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
  const inputs: Record<FoldedField, ReactNode> = {
    brand: <TextField {...bind(form, 'brand')} autoCapitalize="words" />,
    quantity: <TextField {...bind(form, 'quantity')} inputMode="numeric" selectTextOnFocus />,
    purchaseDate: <DayInput form={form} field="purchaseDate" />,
    purchasePrice: (
      <TextField
        {...bind(form, 'purchasePrice')}
        inputMode="decimal"
        hint={itemCopy.editor.perPiece(money.currency)}
      />
    ),
    barcode: <BarcodeField {...bind(form, 'barcode')} />,
    notes: <TextField {...bind(form, 'notes')} multiline />,
  };
  return (
    <>
      {Object.entries(inputs).map(([field, input]) => (
        <Fragment key={field}>{input}</Fragment>
      ))}
      <Section title={itemCopy.editor.deadlines}>
        <Column gap="lg">
          {Object.values(DEADLINE_FIELDS).map((field) => (
            <Column key={field} gap="sm">
              <DayInput form={form} field={field} />
              {field === 'contractEnd' && <RenewalFields {...form} />}
              {field === 'returnBy' && <ReturnChoices {...form} />}
            </Column>
          ))}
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
