import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addView, updateView } from '@/actions/views';
import { isChanged, isNarrowed } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { viewCopy } from '@/i18n/views';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/layout';
import { useTheme } from '@/ui/theme';

import { useListState } from '../listState';
import { ViewNameSheet } from './ViewNameSheet';

function SaveViewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const app = useApp();
  const { query, openView } = useListState();
  return (
    <ViewNameSheet
      title={viewCopy.save}
      save={async (name) => openView(await addView(app, name, query), query)}
      onClose={onClose}
    />
  );
}

export function SaveViewButton(): ReactElement {
  const { query, view } = useListState();
  const [naming, setNaming] = useState(false);
  return (
    <>
      {!view && (isNarrowed(query) || query.sort) && (
        <Chip icon={BookmarkPlus} label={viewCopy.save} onPress={() => setNaming(true)} />
      )}
      {naming && <SaveViewSheet onClose={() => setNaming(false)} />}
    </>
  );
}

export function ChangedViewBar(): ReactElement {
  const app = useApp();
  const { query, view, openView } = useListState();
  const [naming, setNaming] = useState(false);
  const { run } = useAction();
  const { colors, radius } = useTheme();
  return (
    <>
      {view && isChanged(view, query) && (
        <Inline
          wrap
          gap="xs"
          style={[styles.bar, { backgroundColor: colors.accentSoft, borderRadius: radius.control }]}
        >
          <Button
            variant="plain"
            label={viewCopy.update}
            onPress={() => void run(() => updateView(app, view.id, query))}
          />
          <Button variant="plain" label={viewCopy.saveAsNew} onPress={() => setNaming(true)} />
          <Button variant="plain" label={viewCopy.revert} onPress={() => openView(view.id)} />
        </Inline>
      )}
      {naming && <SaveViewSheet onClose={() => setNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-evenly' } });
