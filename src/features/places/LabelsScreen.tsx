import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { idsWithChildren, isTopLevel } from '@/core/locations';
import type { Group } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { labelCopy as copy } from '@/i18n/places';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { List } from '@/ui/List';
import { CheckRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';

import { usePlaceParams } from '../items/links';
import { useGroupSearch } from '../organize/useGroupSearch';
import { PrintButton } from './PrintButton';

/** Puts a place's room and all its boxes first, so that what starts out chosen is in sight. */
function startingAt(places: readonly Group[], id: string | null): Group[] {
  const roomId = places.find((place) => place.id === id)?.parentId ?? id;
  const isThere = (place: Group): boolean => (place.parentId ?? place.id) === roomId;
  return [...places.filter(isThere), ...places.filter((place) => !isThere(place))];
}

export function LabelsScreen(): ReactElement {
  const places = useOwnerSetup().scope.catalog.location;
  const { place: openedFrom = null } = usePlaceParams();
  const [chosen, setChosen] = useState(() => new Set(idsWithChildren(places, [openedFrom])));
  const { field, matches, placeholder } = useGroupSearch('location');
  const shown = matches ?? startingAt(places, openedFrom);
  const areAllChosen = shown.every(({ id }) => chosen.has(id));

  function choose(some: readonly Group[], isWanted: boolean): void {
    const next = new Set(chosen);
    for (const { id } of some) next[isWanted ? 'add' : 'delete'](id);
    setChosen(next);
  }

  const toggleAll = shown.length > 0 && (
    <Button
      variant="plain"
      label={areAllChosen ? copy.none : copy.all}
      onPress={() => choose(shown, !areAllChosen)}
    />
  );
  return (
    <Screen
      scroll={false}
      title={copy.title}
      actions={toggleAll}
      footer={<PrintButton places={places.filter(({ id }) => chosen.has(id))} />}
    >
      {field}
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item: place }) => (
          <CheckRow
            indented={!matches && !isTopLevel(place)}
            title={matches ? place.path : place.name}
            checked={chosen.has(place.id)}
            onChange={(isWanted) => choose([place], isWanted)}
          />
        )}
        ListHeaderComponentStyle={[layout.gutters, styles.intro]}
        ListHeaderComponent={
          <AppText variant="small" tone="muted">
            {copy.intro}
          </AppText>
        }
        ListEmptyComponent={placeholder}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: space.sm } });
