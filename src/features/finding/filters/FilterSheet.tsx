import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, type ScrollView } from 'react-native';

import type { Catalog } from '@/core/model';
import { ALL_ITEMS, propertySubject, type ItemQuery, type Subject } from '@/core/query/query';
import { BUILT_IN_SUBJECTS, optionsOf, typeOf } from '@/core/query/subjects';
import { filterCopy } from '@/i18n/filters';
import { sortWords, subjectName } from '@/i18n/queryWords';
import { countMatches } from '@/repositories/query/counts';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { showFailure } from '@/ui/toast';

import { useListState } from '../listState';
import { useQueryRead } from '../useQueryRead';
import { useVocabulary } from '../useVocabulary';
import { ConditionSection } from './ConditionSection';
import { Fold } from './Fold';
import { SortEditor } from './SortEditor';

export type SheetFocus = 'all' | 'sort' | Subject;

function subjectsToOffer({ conditions }: ItemQuery, catalog: Catalog): Subject[] {
  const used = conditions.map(({ subject }) => subject);
  const deadlines = used.filter((subject) => typeOf(subject, catalog) === 'deadline');
  const builtIn = Object.entries(BUILT_IN_SUBJECTS).flatMap(([subject, type]) => {
    // The kinds of deadline share one section, until several have a condition.
    if (type === 'deadline') return deadlines.length > 0 ? deadlines : ['deadline' as const];
    const isEmpty = type === 'group' && optionsOf(subject as Subject, catalog).length === 0;
    return isEmpty ? [] : [subject as Subject];
  });
  const properties = catalog.properties.map(({ id }) => propertySubject(id));
  return [...new Set([...builtIn, ...properties, ...used])];
}

/** Changes apply as they are made. An entry that could not be is named on closing. */
export function FilterSheet({
  focus,
  onClose,
}: {
  focus: SheetFocus;
  onClose: () => void;
}): ReactElement {
  const { query, change } = useListState();
  const words = useVocabulary(query);
  const { data: matches } = useQueryRead(countMatches, query);
  const [subjects] = useState(() =>
    focus === 'all' ? subjectsToOffer(query, words.catalog) : focus === 'sort' ? [] : [focus],
  );
  const [invalid, setInvalid] = useState<Partial<Record<Subject, boolean>>>({});
  const [round, setRound] = useState(0);
  const unapplied = subjects.filter((subject) => invalid[subject]);
  const stuck = unapplied.length > 0;
  const scroller = useRef<ScrollView>(null);

  function close(): void {
    onClose();
    if (stuck)
      showFailure(filterCopy.notApplied(unapplied.map((subject) => subjectName(subject, words))));
  }

  function reveal(y: number): void {
    void AccessibilityInfo.isReduceMotionEnabled().then((isStill) =>
      scroller.current?.scrollTo({ y, animated: !isStill }),
    );
  }

  function clearAll(): void {
    change(({ text }) => ({ ...ALL_ITEMS, text }));
    setInvalid({});
    setRound(round + 1);
  }

  const sortEditor = (
    <SortEditor query={query} onChange={(sort) => change((current) => ({ ...current, sort }))} />
  );
  return (
    <Sheet
      title={focus === 'sort' ? filterCopy.sort.title : filterCopy.title}
      tall={focus === 'all'}
      scrollRef={scroller}
      onClose={close}
      actions={
        focus === 'all' && <Button variant="plain" label={filterCopy.clearAll} onPress={clearAll} />
      }
      footer={
        <Button
          label={stuck ? filterCopy.fixFirst : filterCopy.show(matches)}
          disabled={stuck}
          onPress={onClose}
        />
      }
    >
      <Column key={round} gap="sm">
        {subjects.map((subject) => (
          <ConditionSection
            key={subject}
            initialSubject={subject}
            alone={focus !== 'all'}
            onOpened={reveal}
            invalid={invalid[subject] ?? false}
            onInvalid={(isInvalid) =>
              setInvalid((current) => ({ ...current, [subject]: isInvalid }))
            }
          />
        ))}
        {focus === 'sort' && sortEditor}
        {focus === 'all' && (
          <Fold
            title={filterCopy.sort.title}
            summary={sortWords(query, words)}
            active={query.sort !== null}
            onOpened={reveal}
          >
            {sortEditor}
          </Fold>
        )}
      </Column>
    </Sheet>
  );
}
