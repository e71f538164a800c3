import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { saveGroup } from '@/actions/groups';
import { childrenOf, isTopLevel, parentNameOf, withChildren } from '@/core/locations';
import type { Group, GroupKind } from '@/core/model';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { organizeCopy } from '@/i18n/organize';
import { GROUP_PRESETS } from '@/i18n/presets';
import { countByGroup } from '@/repositories/groups';
import { AppText, Emoji } from '@/ui/AppText';
import { IconButton } from '@/ui/Button';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';
import { tileColorAt } from '@/ui/theme/palettes';

import { openGroup, openPlace } from '../items/links';
import { paintOf } from './paint';
import { Presets } from './Presets';
import { useGroupSearch } from './useGroupSearch';

interface GroupTilesProps {
  kind: GroupKind;
  onEdit: (id: string) => void;
}

function Tile({
  kind,
  group,
  count,
  boxCount,
  onEdit,
}: GroupTilesProps & { group: Group; count: number; boxCount: number }): ReactElement {
  const { radius } = useTheme();
  const { fill, ink, emoji } = paintOf(kind, group);
  const parent = parentNameOf(group);
  return (
    <View style={styles.cell}>
      <Tappable
        label={null}
        onPress={() => (kind === 'location' ? openPlace(group.id) : openGroup(kind, group.id))}
        style={[styles.tile, { backgroundColor: fill, borderRadius: radius.card }]}
      >
        <Emoji symbol={emoji} size={34} />
        <View>
          <AppText variant="heading" color={ink} numberOfLines={3}>
            {group.name}
          </AppText>
          <AppText variant="small" color={ink}>
            {commonCopy.items(count)}
            {parent && ` · ${organizeCopy.inside(parent)}`}
          </AppText>
          {boxCount > 0 && (
            <AppText variant="small" color={ink}>
              {organizeCopy.holding(boxCount)}
            </AppText>
          )}
        </View>
      </Tappable>
      <View style={styles.edit}>
        <IconButton
          icon={Pencil}
          color={ink}
          label={organizeCopy.edit(group.path)}
          onPress={() => onEdit(group.id)}
        />
      </View>
    </View>
  );
}

/** Among many places, boxes are found by typing, or on their room's page. */
export function GroupTiles({ kind, onEdit }: GroupTilesProps): ReactElement {
  const app = useApp();
  const { width, fontScale } = useWindowDimensions();
  const groups = useOwnerSetup().scope.catalog[kind];
  const direct = useLiveRead(countByGroup, [kind], {
    background: true,
  });
  const { field, matches, placeholder } = useGroupSearch(kind);
  const foldsBoxes = Boolean(field);
  const presets = (
    <Presets
      presets={GROUP_PRESETS[kind]}
      existing={groups}
      add={(preset) => saveGroup(app, kind, { ...preset, color: tileColorAt(groups.length) })}
    />
  );
  return (
    <>
      {field}
      <Loaded read={direct}>
        {(data) => {
          const counts = withChildren(data, groups);
          return (
            <List
              data={matches ?? (foldsBoxes ? groups.filter(isTopLevel) : groups)}
              numColumns={width / fontScale < NARROWEST_FOR_TWO ? 1 : 2}
              renderItem={({ item }) => (
                <Tile
                  kind={kind}
                  group={item}
                  count={counts[item.id] ?? 0}
                  boxCount={foldsBoxes ? childrenOf(groups, item.id).length : 0}
                  onEdit={onEdit}
                />
              )}
              contentContainerStyle={styles.list}
              ListEmptyComponent={placeholder}
              ListFooterComponent={matches ? null : presets}
              ListFooterComponentStyle={styles.footer}
            />
          );
        }}
      </Loaded>
    </>
  );
}

const NARROWEST_FOR_TWO = 280;
const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg - HALF_GAP },
  footer: { paddingHorizontal: HALF_GAP, paddingVertical: space.lg },
  cell: { flexGrow: 1, padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    minHeight: 132,
    gap: space.sm,
    padding: space.md,
    justifyContent: 'space-between',
  },
  edit: { position: 'absolute', top: HALF_GAP, right: HALF_GAP },
});
