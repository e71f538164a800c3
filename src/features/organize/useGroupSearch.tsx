import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Group, GroupKind } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { organizeCopy as copy } from '@/i18n/organize';
import { layout } from '@/ui/layout';
import { narrowOptions, SEARCHABLE_FROM } from '@/ui/Picker';
import { Placeholder } from '@/ui/Placeholder';
import { SearchBox } from '@/ui/SearchBox';
import { space } from '@/ui/theme';

interface GroupSearch {
  /** Only where there are many to look through. */
  field: ReactNode;
  /** Null while nothing is typed. */
  matches: readonly Group[] | null;
  /** For a list with nothing in it. */
  placeholder: ReactElement;
}

export function useGroupSearch(kind: GroupKind): GroupSearch {
  const groups = useOwnerSetup().scope.catalog[kind];
  const [typed, setTyped] = useState('');
  const labelled = groups.map((group) => ({ ...group, label: group.path }));
  const matches = typed.trim() === '' ? null : narrowOptions(labelled, typed);
  return {
    matches,
    field: (groups.length >= SEARCHABLE_FROM || typed !== '') && (
      <View style={[layout.gutters, styles.field]}>
        <SearchBox label={copy.find[kind]} value={typed} onChangeText={setTyped} />
      </View>
    ),
    placeholder: <Placeholder {...(matches ? copy.notFound : copy.empty[kind])} />,
  };
}

const styles = StyleSheet.create({ field: { paddingVertical: space.sm } });
