import { useState, type ReactElement } from 'react';

import type { ValueAtRisk, ValueDecisions } from '@/actions/properties';
import { distinctChoices } from '@/core/choices';
import { organizeCopy } from '@/i18n/organize';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { PickerField } from '@/ui/Picker';
import { Sheet } from '@/ui/Sheet';

interface ValuesAtRiskSheetProps {
  values: readonly ValueAtRisk[];
  /** What a value can be reassigned to. With none, it can only be cleared. */
  choices: readonly string[];
  onDecide: (decisions: ValueDecisions) => void;
  onClose: () => void;
}

const MOST_LISTED = 30;
const copy = organizeCopy.valuesAtRisk;

export function ValuesAtRiskSheet({
  values,
  choices,
  onDecide,
  onClose,
}: ValuesAtRiskSheetProps): ReactElement {
  const [decisions, setDecisions] = useState<ValueDecisions>(
    new Map(values.map(({ value, becomes }) => [value, becomes ?? null])),
  );
  const options = distinctChoices(choices).map((choice) => ({ value: choice, label: choice }));
  const cleared = values.reduce(
    (sum, { value, count }) => sum + (decisions.get(value) === null ? count : 0),
    0,
  );

  const footer = (
    <Button
      variant={cleared > 0 ? 'danger' : 'primary'}
      label={
        cleared > 0
          ? copy.clearAndSave(cleared)
          : options.length > 0
            ? copy.reassignAndSave
            : copy.changeAndSave
      }
      onPress={() => onDecide(decisions)}
    />
  );
  return (
    <Sheet title={copy.title} footer={footer} onClose={onClose}>
      <AppText>{options.length > 0 ? copy.choiceIntro : copy.otherIntro}</AppText>
      {values.slice(0, MOST_LISTED).map(({ value, count, becomes }) =>
        options.length > 0 ? (
          <PickerField
            key={value}
            label={copy.heldBy(value, count)}
            noneLabel={copy.clear}
            options={options}
            value={decisions.get(value)}
            onChange={(choice) => setDecisions(new Map(decisions).set(value, choice))}
          />
        ) : (
          <AppText key={value} tone="muted">
            {copy.outcome(copy.heldBy(value, count), becomes)}
          </AppText>
        ),
      )}
      {values.length > MOST_LISTED && (
        <AppText tone="muted">{copy.more(values.length - MOST_LISTED)}</AppText>
      )}
    </Sheet>
  );
}
