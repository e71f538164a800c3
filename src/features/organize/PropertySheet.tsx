import { useState, type ReactElement } from 'react';

import {
  deleteProperty,
  readChoicesInUse,
  saveProperty,
  ValuesAtRisk,
  type ValueAtRisk,
  type ValueDecisions,
} from '@/actions/properties';
import { choiceChanges } from '@/core/choices';
import type { PropertyDef, PropertyType } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { organizeCopy } from '@/i18n/organize';
import { ChoiceField, optionsFrom } from '@/ui/ChoiceField';
import { FormSheet } from '@/ui/FormSheet';
import { TextField } from '@/ui/TextField';

import { DeleteSheet } from './DeleteSheet';
import { ValuesAtRiskSheet } from './ValuesAtRiskSheet';

const { fields } = organizeCopy;

/** `property` is absent for a new one. */
export function PropertySheet({
  property,
  onClose,
}: {
  property?: PropertyDef;
  onClose: () => void;
}): ReactElement {
  const app = useApp();
  const { properties } = useOwnerSetup().scope.catalog;
  const [start] = useState<Omit<PropertyDef, 'id'>>(
    property ?? { name: '', type: 'text', choices: [] },
  );
  const [draft, setDraft] = useState(start);
  const [atRisk, setAtRisk] = useState<ValueAtRisk[] | null>(null);
  const [deleting, setDeleting] = useState(false);
  const { run, errors } = useAction(['name', 'choices']);
  const change = (part: Partial<PropertyDef>): void =>
    setDraft((current) => ({ ...current, ...part }));

  function changeType(type: PropertyType): void {
    if (!property || type !== 'choice' || draft.choices.length > 0) return change({ type });
    void run(async () => change({ type, choices: await readChoicesInUse(app, property) }));
  }

  const save = (decisions?: ValueDecisions): void =>
    void run(async () => {
      try {
        await saveProperty(app, draft, decisions);
        onClose();
      } catch (error) {
        if (!(error instanceof ValuesAtRisk)) throw error;
        setAtRisk(error.values);
      }
    });

  return (
    <FormSheet
      title={organizeCopy[property ? 'editTitle' : 'add'].property}
      unsaved={draft !== start}
      onSave={() => save()}
      onDelete={property && (() => setDeleting(true))}
      onClose={onClose}
    >
      <TextField
        label={fields.name}
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
      />
      <ChoiceField
        label={fields.type}
        options={optionsFrom(organizeCopy.types)}
        value={draft.type}
        onChange={changeType}
      />
      {draft.type === 'choice' && (
        <TextField
          multiline
          label={fields.choices}
          hint={fields.choicesHint(choiceChanges(start.choices, draft.choices))}
          error={errors.choices}
          value={draft.choices.join('\n')}
          onChangeText={(text) => change({ choices: text.split('\n') })}
        />
      )}
      {atRisk && (
        <ValuesAtRiskSheet
          values={atRisk}
          choices={draft.type === 'choice' ? draft.choices : []}
          onDecide={save}
          onClose={() => setAtRisk(null)}
        />
      )}
      {deleting && property && (
        <DeleteSheet
          target={{ ...property, kind: 'property' }}
          successors={properties
            .filter(({ id, type }) => id !== property.id && type === property.type)
            .map(({ id, name }) => ({ value: id, label: name }))}
          remove={(successorId, views) =>
            deleteProperty(app, property.id, successorId, views).then(onClose)
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
