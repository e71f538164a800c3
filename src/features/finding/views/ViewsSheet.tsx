import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addView, deleteView, duplicateView, moveView, renameView } from '@/actions/views';
import type { SavedView } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { queryWords } from '@/i18n/queryWords';
import { SUGGESTED_VIEWS, viewCopy } from '@/i18n/views';
import { countMatches } from '@/repositories/query/counts';
import { AppText } from '@/ui/AppText';
import { Button, IconButton } from '@/ui/Button';
import { confirmDelete } from '@/ui/confirm';
import { Card, Column, Inline } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/theme';

import { NameSheet } from '../../items/NameSheet';
import { Presets } from '../../organize/Presets';
import { useListState } from '../listState';
import { useQueryRead } from '../useQueryRead';
import { useVocabulary } from '../useVocabulary';

function ViewTools({ view }: { view: SavedView }): ReactElement {
  const app = useApp();
  const { views } = useListState();
  const { id, name } = view;
  const [renaming, setRenaming] = useState(false);
  const { run } = useAction();
  const { actions } = viewCopy;

  async function remove(): Promise<void> {
    if (await confirmDelete(viewCopy.deleteTitle(name), viewCopy.deleteMessage))
      await deleteView(app, id);
  }

  return (
    <>
      <Inline gap="none" style={styles.tools}>
        <IconButton
          icon={ArrowUp}
          label={actions.up(name)}
          disabled={view === views[0]}
          onPress={() => void run(() => moveView(app, id, -1))}
        />
        <IconButton
          icon={ArrowDown}
          label={actions.down(name)}
          disabled={view === views.at(-1)}
          onPress={() => void run(() => moveView(app, id, 1))}
        />
        <IconButton icon={Pencil} label={actions.rename(name)} onPress={() => setRenaming(true)} />
        <IconButton
          icon={Copy}
          label={actions.duplicate(name)}
          onPress={() => void run(() => duplicateView(app, id))}
        />
        <IconButton
          icon={Trash}
          tone="muted"
          label={actions.delete(name)}
          onPress={() => void run(remove)}
        />
      </Inline>
      {renaming && (
        <NameSheet
          title={viewCopy.rename}
          label={viewCopy.name}
          initialName={name}
          save={(typed) => renameView(app, id, typed)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

function ViewRow({
  view: { name, query },
  onOpen,
}: {
  view: SavedView;
  onOpen: () => void;
}): ReactElement {
  const { data: matches } = useQueryRead(countMatches, query);
  const words = queryWords(query, useVocabulary(query));
  return (
    <ListRow
      title={name}
      subtitle={words === name ? undefined : words}
      detail={matches === undefined ? undefined : commonCopy.items(matches)}
      onPress={onOpen}
    />
  );
}

export function ViewsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const app = useApp();
  const { views, openView } = useListState();
  const [editing, setEditing] = useState(false);
  function open(id: string): void {
    openView(id);
    onClose();
  }
  return (
    <Sheet
      title={viewCopy.title}
      onClose={onClose}
      actions={
        views.length > 0 && (
          <Button
            variant="plain"
            label={editing ? commonCopy.done : commonCopy.edit}
            spokenLabel={editing ? undefined : viewCopy.edit}
            onPress={() => setEditing(!editing)}
          />
        )
      }
    >
      <Column gap="sm">
        {views.length === 0 && <AppText tone="muted">{viewCopy.none}</AppText>}
        {views.map((view) => (
          <Card key={view.id} flush>
            <ViewRow view={view} onOpen={() => open(view.id)} />
            {editing && <ViewTools view={view} />}
          </Card>
        ))}
      </Column>
      <Presets
        title={viewCopy.suggested}
        presets={SUGGESTED_VIEWS}
        existing={views}
        add={({ name, query }) => addView(app, name, query)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'flex-end', marginTop: -space.sm, paddingHorizontal: space.xs },
});
