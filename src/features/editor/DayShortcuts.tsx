import type { ReactElement } from 'react';

import { addDays, addYears, parseDay } from '@/core/days';
import type { TypedField } from '@/core/itemEntry';
import type { Day } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { deadlineCopy } from '@/i18n/deadlines';
import { itemCopy } from '@/i18n/items';
import { Chip, ChipCloud } from '@/ui/Chip';

import type { EntryProps } from '../entry/types';

const WARRANTY_YEARS = [1, 2, 3, 5];
const RETURN_DAYS = [14, 30];

/** The usual values of a date, each one tap. Spans run from the purchase, or else from today. */
export function DayShortcuts({
  entry,
  onChange,
  field,
}: EntryProps & { field: TypedField }): ReactElement | null {
  const { today } = useOwnerSetup().scope;
  const bought = parseDay(entry.purchaseDate);
  const start = bought.ok ? bought.value : today;
  const shortcuts: Partial<Record<TypedField, () => [label: string, day: Day][]>> = {
    purchaseDate: () => [[itemCopy.editor.today, today]],
    warrantyEnd: () =>
      WARRANTY_YEARS.map((years) => [itemCopy.editor.years(years), addYears(start, years)]),
    returnBy: () =>
      RETURN_DAYS.map((days) => [deadlineCopy.returnIn(days, bought.ok), addDays(start, days)]),
  };
  const offered = shortcuts[field]?.();
  if (!offered) return null;
  return (
    <ChipCloud>
      {offered.map(([label, day]) => (
        <Chip
          key={label}
          label={label}
          selected={entry[field] === day}
          onPress={() => onChange({ [field]: day })}
        />
      ))}
    </ChipCloud>
  );
}
