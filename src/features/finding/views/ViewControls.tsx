import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addView, updateView } from '@/actions/views';
import { isChanged, isNarrowed } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { viewCopy } from '@/i18n/views';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { space } from '@/ui/theme';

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

export function ChangedViewBanner(): ReactElement {
  const app = useApp();
  const { query, view, openView } = useListState();
  const [naming, setNaming] = useState(false);
  const { run } = useAction();
  return (
    <>
      {view && isChanged(view, query) && (
        <View style={styles.spaced}>
          <Banner
            actions={[
              {
                label: viewCopy.update,
                onPress: () => void run(() => updateView(app, view.id, query)),
              },
              { label: viewCopy.saveAsNew, onPress: () => setNaming(true) },
              { label: viewCopy.revert, onPress: () => openView(view.id) },
            ]}
          >
            {viewCopy.changed(view.name)}
          </Banner>
        </View>
      )}
      {naming && <SaveViewSheet onClose={() => setNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ spaced: { paddingVertical: space.xs } });
