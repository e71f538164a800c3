import type { ReactElement } from 'react';

import { createGroupAtPath } from '@/actions/groups';
import { findNamed, newPlacesFor, PATH_SEPARATOR } from '@/core/locations';
import type { Group, GroupKind } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import { GROUP_PRESETS, presetIconOf } from '@/i18n/presets';
import type { Option } from '@/ui/ChoiceField';
import { narrowOptions, PickerField, SEARCHABLE_FROM, type PickerProps } from '@/ui/Picker';
import { tileColorAt } from '@/ui/theme/palettes';

import { Presets } from './Presets';

export const groupOptions = (groups: readonly Group[]): Option<string>[] =>
  groups.map(({ id, path }) => ({ value: id, label: path }));

const newCategoriesFor = (categories: readonly Group[], name: string): string[][] =>
  name === '' || findNamed(categories, null, name) ? [] : [[name]];
const NEW_GROUPS_FOR = { category: newCategoriesFor, location: newPlacesFor };

/** What a picker needs to choose a category or location, or create one. */
export function useGroupPicker(
  kind: GroupKind,
): Pick<PickerProps, 'options' | 'noneLabel' | 'newOptionsFor' | 'suggest'> {
  const app = useApp();
  const groups = useOwnerSetup().scope.catalog[kind];
  const { run } = useAction();
  const create = (names: readonly string[]): Promise<string> =>
    createGroupAtPath(app, kind, names, tileColorAt(groups.length), presetIconOf);
  return {
    options: groupOptions(groups),
    noneLabel: commonCopy.none,
    newOptionsFor: (typed) =>
      NEW_GROUPS_FOR[kind](groups, typed).map((names) => ({
        name: names.join(PATH_SEPARATOR),
        create: () => run(() => create(names)),
      })),
    suggest: (typed, choose) =>
      (typed !== '' || groups.length < SEARCHABLE_FROM) && (
        <Presets
          presets={narrowOptions(
            GROUP_PRESETS[kind].map(({ name }) => ({ name, label: name })),
            typed,
          )}
          existing={[...groups, { name: typed }]}
          add={({ name }) => create([name]).then(choose)}
        />
      ),
  };
}

interface GroupPickerFieldProps {
  kind: GroupKind;
  value: string | null;
  /** A group that is yet to be created, which shows as the choice until another is made. */
  newName?: string;
  onChange: (id: string | null) => void;
}

const NEW_GROUP = 'new';

export function GroupPickerField({
  kind,
  value,
  newName,
  onChange,
}: GroupPickerFieldProps): ReactElement {
  const { options, ...picker } = useGroupPicker(kind);
  return (
    <PickerField
      {...picker}
      label={itemCopy.fields[kind]}
      options={newName ? [{ value: NEW_GROUP, label: newName }, ...options] : options}
      value={newName ? NEW_GROUP : value}
      onChange={(id) => id !== NEW_GROUP && onChange(id)}
    />
  );
}
