import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import { fold } from '@/core/search/fold';
import { cleanLine } from '@/core/text';
import { commonCopy } from '@/i18n/common';

import { AppText } from './AppText';
import { Button } from './Button';
import type { Option } from './ChoiceField';
import type { FieldProps } from './Field';
import { FieldButton } from './FieldButton';
import { Column } from './layout';
import { CheckRow } from './ListRow';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

export const SEARCHABLE_FROM = 9;
const MOST_SHOWN = 60;

interface Findable {
  label: string;
  /** What else it is found by. */
  keywords?: () => string;
}

export function narrowOptions<Entry extends Findable>(
  options: readonly Entry[],
  typed: string,
): readonly Entry[] {
  // A path's signs part words, whichever of them the keyboard has.
  const words = fold(typed)
    .split(/[\s>›]+/)
    .filter(Boolean);
  if (words.length === 0) return options;
  return options.filter(({ label, keywords }) => {
    const folded = fold(keywords ? `${label} ${keywords()}` : label);
    return words.every((word) => folded.includes(word));
  });
}

/** An option that is made once it is chosen. */
export interface NewOption {
  name: string;
  /** Resolves to its value, or undefined if that failed. */
  create: () => Promise<string | undefined>;
}

export interface PickerProps {
  options: readonly (Option<string> & Findable)[];
  /** Undefined where nothing is chosen yet, not even "none". */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Offers "no value", under this name. */
  noneLabel?: string;
  /** What can be created from the typed text. */
  newOptionsFor?: (typed: string) => NewOption[];
  /** Drawn beneath the options, with the way to choose. */
  suggest?: (typed: string, choose: (value: string) => void) => ReactNode;
}

export function PickerSheet({
  title,
  options,
  value,
  onChange,
  noneLabel,
  newOptionsFor,
  suggest,
  onClose,
}: PickerProps & { title: string; onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const name = cleanLine(typed);
  const matching = narrowOptions(options, name);

  function choose(chosen: string | null | undefined): void {
    if (chosen === undefined) return;
    onClose();
    onChange(chosen);
  }

  const searchable = newOptionsFor || options.length >= SEARCHABLE_FROM;
  const rows: Option<string | null>[] = [
    ...(noneLabel && name === '' ? [{ value: null, label: noneLabel }] : []),
    ...matching.slice(0, MOST_SHOWN),
  ];
  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={options.length >= SEARCHABLE_FROM}
      header={
        searchable && (
          <SearchBox
            label={newOptionsFor ? commonCopy.findOrCreate : commonCopy.find}
            value={typed}
            onChangeText={setTyped}
          />
        )
      }
    >
      {newOptionsFor?.(name).map((offer) => (
        <Button
          key={offer.name}
          variant="secondary"
          icon={Plus}
          label={commonCopy.create(offer.name)}
          onPress={() => void offer.create().then(choose)}
        />
      ))}
      <Column gap="none" role="radiogroup" aria-label={title}>
        {rows.map((option) => (
          <CheckRow
            key={option.value ?? ''}
            bare
            role="radio"
            title={option.label}
            checked={option.value === value}
            onChange={() => choose(option.value)}
          />
        ))}
      </Column>
      {matching.length > MOST_SHOWN && (
        <AppText tone="muted">{commonCopy.moreOptions(matching.length - MOST_SHOWN)}</AppText>
      )}
      {suggest?.(name, choose)}
      {rows.length === 0 && !newOptionsFor && (
        <AppText tone="muted">{commonCopy.nothingFound}</AppText>
      )}
    </Sheet>
  );
}

/** One of many options, chosen in a sheet. */
export function PickerField({
  label,
  hint,
  error,
  ...picker
}: PickerProps & FieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        error={error}
        icon={ChevronDown}
        text={picker.options.find(({ value }) => value === picker.value)?.label}
        placeholder={picker.noneLabel ?? commonCopy.choose}
        onPress={() => setOpen(true)}
      />
      {open && <PickerSheet {...picker} title={label} onClose={() => setOpen(false)} />}
    </>
  );
}
