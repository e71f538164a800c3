import { useState, type ReactElement } from 'react';

import { isNarrowed } from '@/core/query/query';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { conditionWords } from '@/i18n/queryWords';
import { reportCopy as copy } from '@/i18n/reports';
import { readSelectionTotals } from '@/repositories/reports';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/layout';
import { CheckRow } from '@/ui/ListRow';

import { useCurrentQuery } from '../finding/listState';
import { useVocabulary } from '../finding/useVocabulary';
import { ItemPickerSheet } from '../items/ItemPickerSheet';
import type { ItemChoice } from './useExportForm';

interface SelectionFieldProps {
  value: ItemChoice;
  onChange: (choice: ItemChoice) => void;
}

/** Counts what is stored, since a picked item may have been deleted while the form waited. */
function DoneButton({
  ids,
  onPress,
}: {
  ids: readonly string[];
  onPress: () => void;
}): ReactElement {
  const { scope } = useOwnerSetup();
  const { data } = useLiveRead(readSelectionTotals, [{ ids }, scope], { keepPrevious: true });
  return <Button label={copy.pickDone(data?.count ?? ids.length)} onPress={onPress} />;
}

export function SelectionField({ value, onChange }: SelectionFieldProps): ReactElement {
  const query = useCurrentQuery();
  const vocabulary = useVocabulary(query);
  const [picking, setPicking] = useState(false);
  const { scope: chosen, ids } = value;
  const filterWords = [
    query.text.trim(),
    ...query.conditions.map((condition) => conditionWords(condition, vocabulary)),
  ];
  const choice = (scope: typeof chosen) =>
    ({ role: 'radio', title: copy.scopes[scope], checked: chosen === scope }) as const;

  function toggle(id: string): void {
    const next = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    onChange({ scope: 'picked', ids: next });
  }

  return (
    <Section title={copy.items}>
      <Card flush role="radiogroup" aria-label={copy.items}>
        <CheckRow {...choice('all')} onChange={() => onChange({ scope: 'all', ids })} />
        <CheckRow
          {...choice('filter')}
          subtitle={filterWords.filter(Boolean).join(' · ') || copy.noFilter}
          disabled={!isNarrowed(query)}
          onChange={() => onChange({ scope: 'filter', ids })}
        />
        <CheckRow
          {...choice('picked')}
          onChange={() => {
            onChange({ scope: 'picked', ids });
            setPicking(ids.length === 0);
          }}
        />
      </Card>
      {chosen === 'picked' && (
        <Button variant="secondary" label={copy.pick} onPress={() => setPicking(true)} />
      )}
      {picking && (
        <ItemPickerSheet
          withGone
          title={copy.pick}
          searchLabel={copy.findItems}
          pickedIds={ids}
          footer={<DoneButton ids={ids} onPress={() => setPicking(false)} />}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
