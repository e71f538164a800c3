import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TypedField } from '@/core/itemEntry';
import { DEADLINE_FIELDS } from '@/core/model';
import type { DatedItem } from '@/core/reminders/renewal';
import { useOwnerSetup } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { DateField } from '@/ui/DateField';
import { Column, Inline, Section } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

import { AttachmentsField } from '../capture/AttachmentsField';
import { BarcodeField } from '../capture/BarcodeField';
import { GroupPickerField } from '../organize/GroupPicker';
import { bind } from './bind';
import { CategoryOffer } from './CategoryOffer';
import { DayShortcuts } from './DayShortcuts';
import { PropertyFields } from './PropertyFields';
import { RenewalFields } from './RenewalFields';
import type { EntryFieldsProps } from '../entry/types';

const MAIN_FIELDS = ['name', 'purchasePrice', 'currentValue'] as const;
type FoldedField = Exclude<TypedField, (typeof MAIN_FIELDS)[number] | keyof DatedItem>;
// A loan's day is set where the item is lent.
const TYPED_DEADLINES = Object.values(DEADLINE_FIELDS).filter((field) => field !== 'dueBack');

export const isMainField = (key: string): boolean => MAIN_FIELDS.some((field) => field === key);

function DayInput({ form, field }: { form: EntryFieldsProps; field: TypedField }): ReactElement {
  const { label, value, error, onChangeText } = bind(form, field);
  return (
    <Column gap="none">
      <DateField label={label} value={value} error={error} onChange={onChangeText} />
      <DayShortcuts {...form} field={field} />
    </Column>
  );
}

export function MainFields({
  autoFocus,
  ...form
}: EntryFieldsProps & { autoFocus: boolean }): ReactElement {
  const { entry, onChange } = form;
  const perPiece = itemCopy.editor.perPiece(useOwnerSetup().money.currency);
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
      <Inline wrap gap="md" style={styles.amounts}>
        <Column style={styles.amount}>
          <TextField {...bind(form, 'purchasePrice')} inputMode="decimal" hint={perPiece} />
        </Column>
        <Column style={styles.amount}>
          <TextField
            {...bind(form, 'currentValue')}
            onChangeText={(currentValue) =>
              onChange({ currentValue, valueSource: 'manual', valueNote: null })
            }
            inputMode="decimal"
            hint={entry.valueNote ?? perPiece}
          />
        </Column>
      </Inline>
    </>
  );
}

export function MoreFields(form: EntryFieldsProps): ReactElement {
  const inputs: Record<FoldedField, ReactNode> = {
    brand: <TextField {...bind(form, 'brand')} autoCapitalize="words" />,
    quantity: <TextField {...bind(form, 'quantity')} inputMode="numeric" selectTextOnFocus />,
    purchaseDate: <DayInput form={form} field="purchaseDate" />,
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
          {TYPED_DEADLINES.map((field) => (
            <Column key={field} gap="sm">
              <DayInput form={form} field={field} />
              {field === 'contractEnd' && <RenewalFields {...form} />}
            </Column>
          ))}
        </Column>
      </Section>
      <PropertyFields {...form} />
      <AttachmentsField {...form} />
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-start' },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
