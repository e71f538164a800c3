import { useState, type ReactElement } from 'react';

import { ALL_ITEMS, isNarrowed, type ItemQuery } from '@/core/query/query';
import type { ReportSelection } from '@/core/reports/model';
import { conditionWords } from '@/i18n/queryWords';
import { reportCopy as copy } from '@/i18n/reports';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/layout';
import { CheckRow } from '@/ui/ListRow';

import { useCurrentQuery } from '../finding/listState';
import { useVocabulary } from '../finding/useVocabulary';
import { ItemPickerSheet } from '../items/ItemPickerSheet';

export const EVERYTHING = {
  query: { ...ALL_ITEMS, sort: { by: 'name', descending: false } },
} satisfies {
  query: ItemQuery;
};

interface SelectionFieldProps {
  value: ReportSelection;
  onChange: (selection: ReportSelection) => void;
}

export function SelectionField({ value, onChange }: SelectionFieldProps): ReactElement {
  const query = useCurrentQuery();
  const vocabulary = useVocabulary(query);
  // Kept here too, so that a look at another choice does not lose them.
  const [ids, setIds] = useState('ids' in value ? value.ids : []);
  const [picking, setPicking] = useState(false);
  const chosen = 'ids' in value ? 'picked' : isNarrowed(value.query) ? 'filter' : 'all';
  const filterWords = [
    query.text.trim(),
    ...query.conditions.map((condition) => conditionWords(condition, vocabulary)),
  ];
  const choice = (scope: typeof chosen) =>
    ({ role: 'radio', title: copy.scopes[scope], checked: chosen === scope }) as const;

  function toggle(id: string): void {
    const next = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    setIds(next);
    onChange({ ids: next });
  }

  return (
    <Section title={copy.items}>
      <Card flush role="radiogroup" aria-label={copy.items}>
        <CheckRow {...choice('all')} onChange={() => onChange(EVERYTHING)} />
        <CheckRow
          {...choice('filter')}
          subtitle={filterWords.filter(Boolean).join(' · ') || copy.noFilter}
          disabled={!isNarrowed(query)}
          onChange={() => onChange({ query })}
        />
        <CheckRow
          {...choice('picked')}
          onChange={() => {
            onChange({ ids });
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
          footer={<Button label={copy.pickDone(ids.length)} onPress={() => setPicking(false)} />}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
