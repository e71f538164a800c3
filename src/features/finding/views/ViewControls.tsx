import { useCallback, useState, type ReactElement } from 'react';

import { addView, updateView } from '@/actions/views';
import { isChanged, isNarrowed } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { viewCopy } from '@/i18n/views';

import { NameSheet } from '../../items/NameSheet';
import { LineButton } from '../LineButton';
import { useListState } from '../listState';

/** Keeps what the list asks as a view. Of a question, that is the reading and not the wording. */
export function ViewControls(): ReactElement {
  const app = useApp();
  const { query, view, openView } = useListState();
  const [naming, setNaming] = useState(false);
  const startNaming = useCallback(() => setNaming(true), []);
  const { run } = useAction();
  async function update(id: string): Promise<void> {
    await updateView(app, id, query);
    openView(id, query);
  }
  return (
    <>
      {!view && (isNarrowed(query) || query.sort) && (
        <LineButton label={viewCopy.save} onPress={startNaming} />
      )}
      {view && isChanged(view, query) && (
        <>
          <LineButton label={viewCopy.update} onPress={() => void run(() => update(view.id))} />
          <LineButton label={viewCopy.saveAsNew} onPress={startNaming} />
          <LineButton label={viewCopy.revert} onPress={() => openView(view.id)} />
        </>
      )}
      {naming && (
        <NameSheet
          title={viewCopy.save}
          label={viewCopy.name}
          save={async (name) => openView(await addView(app, name, query), query)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
