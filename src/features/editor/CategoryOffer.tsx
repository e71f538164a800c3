import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo, type ReactNode } from 'react';

import { categoryFinder } from '@/core/search/lexicon/categories';
import { useOwnerSetup } from '@/hooks/useApp';
import { OFFERED_CATEGORIES } from '@/i18n/presets';
import { searchCopy } from '@/i18n/search';
import { Chip, ChipCloud } from '@/ui/Chip';

import type { EntryFieldsProps } from '../entry/types';

/** One of the owner's categories for the typed name, or else a new one that is made on saving. */
export function CategoryOffer({ entry, onChange }: EntryFieldsProps): ReactNode {
  const categories = useOwnerSetup().scope.catalog.category;
  const findOwn = useMemo(() => categoryFinder(categories), [categories]);
  const findNew = useMemo(() => categoryFinder(OFFERED_CATEGORIES.map((name) => ({ name }))), []);
  const own = findOwn(entry.name);
  const name = (own ?? findNew(entry.name))?.name;
  if (!name) return null;
  return (
    <ChipCloud>
      <Chip
        icon={own ? Tag : Plus}
        label={searchCopy.fileUnder(name)}
        onPress={() => onChange(own ? { categoryId: own.id } : { newCategory: name })}
      />
    </ChipCloud>
  );
}
