import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { isChanged } from '@/core/query/query';
import { filterCopy } from '@/i18n/filters';
import { sortWords } from '@/i18n/queryWords';
import { viewCopy } from '@/i18n/views';
import { Chip, ChipScroller } from '@/ui/Chip';

import type { SheetFocus } from './filters/FilterSheet';
import { useListState } from './listState';
import { useVocabulary } from './useVocabulary';
import { ViewChip } from './views/ViewChip';
import { SaveViewButton } from './views/ViewControls';
import { ViewsSheet } from './views/ViewsSheet';

/** Stays above the list, so that the number of conditions shows however far it is scrolled. */
export function QueryBar({
  withViews,
  onFilter,
}: {
  withViews: boolean;
  onFilter: (focus: SheetFocus) => void;
}): ReactElement {
  const { query, views, view: open, openView, show } = useListState();
  const words = useVocabulary(query);
  const [managing, setManaging] = useState(false);
  const active = query.conditions.length;
  const manage = <Chip icon={Bookmark} label={viewCopy.title} onPress={() => setManaging(true)} />;
  return (
    <>
      <ChipScroller>
        <Chip
          icon={SlidersHorizontal}
          label={filterCopy.title}
          spokenLabel={active > 0 ? filterCopy.active(active) : undefined}
          detail={active > 0 ? String(active) : undefined}
          selected={active > 0}
          onPress={() => onFilter('all')}
        />
        <Chip
          icon={ArrowDownUp}
          label={filterCopy.sort.title}
          spokenLabel={filterCopy.sort.spoken(sortWords(query, words))}
          selected={query.sort !== null}
          onPress={() => onFilter('sort')}
        />
        <SaveViewButton />
        {views.length === 0 && manage}
      </ChipScroller>
      {withViews && views.length > 0 && (
        <ChipScroller>
          {manage}
          {views.map((view) => (
            <ViewChip
              key={view.id}
              view={view}
              open={view === open}
              changed={view === open && isChanged(view, query)}
              onOpen={openView}
              onLeave={show}
            />
          ))}
        </ChipScroller>
      )}
      {managing && <ViewsSheet onClose={() => setManaging(false)} />}
    </>
  );
}
