import { useState, type ReactElement } from 'react';

import { DEADLINE_KINDS } from '@/core/model';
import { conditionOn, withCondition, type Subject } from '@/core/query/query';
import { comparisonFits, typeOf } from '@/core/query/subjects';
import { filterCopy } from '@/i18n/filters';
import { conditionWords, flawWords, subjectName } from '@/i18n/queryWords';
import { Banner } from '@/ui/Banner';
import { ChoiceField } from '@/ui/ChoiceField';

import { useListState } from '../listState';
import { useVocabulary } from '../useVocabulary';
import { Fold } from './Fold';
import { OptionsEditor } from './OptionsEditor';
import { ComparisonEditor } from './ComparisonEditor';
import type { Attempt } from './types';

interface ConditionSectionProps {
  initialSubject: Subject;
  alone: boolean;
  invalid: boolean;
  onInvalid: (invalid: boolean) => void;
  onOpened: (top: number) => void;
}

const DEADLINE_OPTIONS = [
  { value: 'deadline' as const, label: filterCopy.anyKind },
  ...DEADLINE_KINDS.map((kind) => ({ value: kind, label: filterCopy.subjects[kind] })),
];

export function ConditionSection({
  initialSubject,
  alone,
  invalid,
  onInvalid,
  onOpened,
}: ConditionSectionProps): ReactElement {
  const { query, change } = useListState();
  const words = useVocabulary(query);
  // Only a deadline's subject changes, when it is narrowed to one kind.
  const [subject, setSubject] = useState(initialSubject);
  const [round, setRound] = useState(0);
  const condition = conditionOn(query, subject);
  const [opened] = useState(condition ?? null);
  const type = typeOf(subject, words.catalog);
  const name = subjectName(type === 'deadline' ? 'deadline' : subject, words);
  const flaw = condition && flawWords(condition, words);

  function apply(attempt: Attempt): void {
    onInvalid(attempt === 'invalid');
    // Not the last valid attempt, which would be half of what is being typed.
    change((current) => withCondition(current, subject, attempt === 'invalid' ? opened : attempt));
  }

  function clear(): void {
    apply(null);
    setRound(round + 1);
  }

  function narrowTo(kind: Subject): void {
    if (condition)
      change((current) => withCondition(withCondition(current, subject, null), kind, condition));
    setSubject(kind);
  }

  const Editor =
    type === 'group' || type === 'choice' || type === 'boolean' ? OptionsEditor : ComparisonEditor;
  return (
    <Fold
      title={name}
      summary={condition ? conditionWords(condition, words) : filterCopy.any}
      active={condition !== undefined}
      startOpen={alone}
      onOpened={onOpened}
      held={invalid}
      onClear={condition || invalid ? clear : undefined}
    >
      {flaw && <Banner tone="warning">{flaw}</Banner>}
      {type && (
        <Editor
          key={round}
          query={query}
          subject={subject}
          type={type}
          name={name}
          comparison={condition && comparisonFits(condition, type) ? condition : undefined}
          onChange={apply}
        />
      )}
      {type === 'deadline' && (
        <ChoiceField<Subject>
          label={filterCopy.kind}
          options={DEADLINE_OPTIONS}
          value={subject}
          onChange={narrowTo}
        />
      )}
    </Fold>
  );
}
