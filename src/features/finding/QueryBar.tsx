import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState, type ReactElement } from 'react';

import {
  ALL_ITEMS,
  isChanged,
  withCondition,
  type ItemQuery,
  type SavedView,
} from '@/core/query/query';
import { flawOf } from '@/core/query/subjects';
import { filterCopy } from '@/i18n/filters';
import { conditionWords, sortWords, type Vocabulary } from '@/i18n/queryWords';
import { viewCopy } from '@/i18n/views';
import { Chip, ChipScroller } from '@/ui/Chip';

import type { SheetFocus } from './filters/FilterSheet';
import { useListState, type ListState } from './listState';
import { useVocabulary } from './useVocabulary';
import { ViewChip } from './views/ViewChip';
import { ViewsSheet } from './views/ViewsSheet';

interface QueryBarProps {
  onFilter: (focus: SheetFocus) => void;
}

interface ChipsProps
  extends
    QueryBarProps,
    Pick<ItemQuery, 'conditions' | 'sort'>,
    Pick<ListState, 'views' | 'view' | 'openView' | 'show' | 'change'> {
  sortLabel: string;
  isViewChanged: boolean;
  words: Vocabulary;
}

// It is not given the search text, so that a typed key does not draw it again.
const Chips = memo(function Chips({
  conditions,
  sort,
  sortLabel,
  views,
  view: open,
  isViewChanged,
  words,
  openView,
  show,
  change,
  onFilter,
}: ChipsProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const active = conditions.length;
  const chipOf = (view: SavedView): ReactElement => (
    <ViewChip
      key={view.id}
      view={view}
      open={view === open}
      changed={view === open && isViewChanged}
      onOpen={openView}
      onLeave={show}
    />
  );
  // One keyed list, so that a view's chip keeps the focus when it moves to the front.
  const chips = [
    ...(open ? [chipOf(open)] : []),
    ...conditions.map((condition) => (
      <Chip
        key={condition.subject}
        selected
        warning={flawOf(condition, words.catalog) !== null}
        label={conditionWords(condition, words)}
        onPress={() => onFilter(condition.subject)}
        onRemove={() => change((current) => withCondition(current, condition.subject, null))}
      />
    )),
    <Chip
      key="sort"
      icon={ArrowDownUp}
      label={sort ? sortLabel : filterCopy.sort.title}
      spokenLabel={filterCopy.sort.spoken(sortLabel)}
      selected={sort !== null}
      onPress={() => onFilter('sort')}
      onRemove={sort ? () => change((current) => ({ ...current, sort: null })) : undefined}
    />,
    <Chip key="views" icon={Bookmark} label={viewCopy.title} onPress={() => setChoosing(true)} />,
    ...views.filter((view) => view !== open).map(chipOf),
  ];
  return (
    <>
      <ChipScroller page={`${open?.id} ${active}`}>
        <Chip
          icon={SlidersHorizontal}
          label={active > 0 ? String(active) : filterCopy.title}
          spokenLabel={active > 0 ? filterCopy.active(active) : undefined}
          selected={active > 0}
          onPress={() => onFilter('all')}
          removeLabel={filterCopy.clearAll}
          onRemove={active > 0 || sort ? () => show(ALL_ITEMS) : undefined}
        />
        {chips}
      </ChipScroller>
      {choosing && <ViewsSheet onClose={() => setChoosing(false)} />}
    </>
  );
});

/** The one row of chips above the list. What is in force comes first, and then what could be. */
export function QueryBar({ onFilter }: QueryBarProps): ReactElement {
  const { query, views, view, openView, show, change } = useListState();
  const words = useVocabulary(query);
  return (
    <Chips
      {...{ views, view, words, openView, show, change, onFilter }}
      conditions={query.conditions}
      sort={query.sort}
      sortLabel={sortWords(query, words)}
      isViewChanged={view !== undefined && isChanged(view, query)}
    />
  );
}
