import type { ReactElement } from 'react';

import { count } from '@/i18n/common';
import { UNSET_OPTION } from '@/repositories/groups';
import { Chip, ChipCloud } from '@/ui/Chip';

import { FIRST_SHOWN, useFirstOptions, type FilterOption, type Ticking } from './options';

interface OptionChipsProps {
  options: readonly FilterOption[];
  holdersOf: (value: string | null) => number;
  ticking: Ticking;
}

/** Where they do not all fit, those that no item has come last. */
export function OptionChips({ options, holdersOf, ticking }: OptionChipsProps): ReactElement {
  const { chosen, toggle, yieldOf } = ticking;
  const comesLast = ({ value }: FilterOption): number =>
    Number(options.length > FIRST_SHOWN + 1 && holdersOf(value) === 0);
  const { shown, more } = useFirstOptions(
    [...options].sort((a, b) => comesLast(a) - comesLast(b)),
    ({ value }) => chosen.includes(value),
  );
  return (
    <ChipCloud>
      {shown.map(({ value, label }) => {
        const items = yieldOf(value);
        return (
          <Chip
            key={value ?? UNSET_OPTION}
            role="checkbox"
            label={label}
            detail={items === undefined ? undefined : count(items)}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        );
      })}
      {more}
    </ChipCloud>
  );
}
