import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';

import { LIMITS } from '@/core/limits';
import { isChanged, isNarrowed } from '@/core/query/query';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { selectionCopy } from '@/i18n/filters';
import { itemCopy } from '@/i18n/items';
import { viewCopy } from '@/i18n/views';
import { Button, IconButton } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';

import { AddChooser } from '../items/AddChooser';
import { useItemAllowance } from '../premium/useItemAllowance';
import { SearchField } from '../search/SearchField';
import { FilterSheet, type SheetFocus } from './filters/FilterSheet';
import { useListState } from './listState';
import { QueryBar } from './QueryBar';
import { Results } from './results/Results';
import { SelectionBar } from './selection/SelectionBar';
import { useGatheringScans } from './selection/useGatheringScans';
import { useSelection } from './selection/useSelection';
import { useFoundItems } from './useFoundItems';
import { useQueryLink } from './useQueryLink';
import { useLostSort } from './views/useLostSort';

const copy = itemCopy.list;
const openPremium = (): void => router.push('/premium');

export function ItemListScreen(): ReactElement {
  useQueryLink();
  useLostSort();
  const { query, typed, view, type, change } = useListState();
  const selection = useSelection(typed);
  const scanTargets = useGatheringScans(selection);
  const found = useFoundItems(selection.reviewed);
  const { count, isFull } = useItemAllowance();
  // With the keyboard up, a small phone has room for the results or for the buttons, not both.
  const typing = useKeyboardOpen();
  const [choosing, setChoosing] = useState(false);
  const [focus, setFocus] = useState<SheetFocus | null>(null);
  const hasAnyToNarrow =
    isNarrowed(found.data?.query ?? query) ||
    Boolean(found.data?.rows.length || view || found.error);

  // Kept, so that a typed key draws neither the header nor the footer again.
  const counter = useMemo(
    () =>
      count !== undefined && (
        <Button
          variant="plain"
          label={copy.freeCounter(count, LIMITS.freeItems)}
          spokenLabel={copy.freeCounterLabel(count, LIMITS.freeItems)}
          onPress={openPremium}
        />
      ),
    [count],
  );
  const addButton = useMemo(
    () => (
      <Button
        icon={Plus}
        label={copy.add}
        onPress={isFull ? openPremium : () => setChoosing(true)}
      />
    ),
    [isFull],
  );
  const frame = selection.ids
    ? {
        title: selectionCopy.title(selection.ids.size),
        actions: <IconButton icon={X} label={selectionCopy.stop} onPress={selection.stop} />,
        footer: found.data && (
          <SelectionBar selection={selection} found={found.data} withActions={!typing} />
        ),
      }
    : {
        title: view
          ? isChanged(view, query)
            ? viewCopy.changed(view.name)
            : view.name
          : copy.title,
        actions: counter,
        footer: !typing && addButton,
      };

  return (
    <Screen tab scroll={false} {...frame}>
      <SearchField text={typed.query.text} onChange={type} scanTargets={scanTargets} />
      {hasAnyToNarrow && <QueryBar onFilter={setFocus} />}
      <Loaded read={found}>
        {(data) => (
          <Results
            found={data}
            selection={selection}
            onEndReached={found.loadMore}
            onChange={change}
          />
        )}
      </Loaded>
      {choosing && <AddChooser onClose={() => setChoosing(false)} />}
      {focus && <FilterSheet focus={focus} onClose={() => setFocus(null)} />}
    </Screen>
  );
}
