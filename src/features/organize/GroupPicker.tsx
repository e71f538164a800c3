import type { ReactElement } from 'react';

import { createGroupAtPath } from '@/actions/groups';
import { findNamed, newPlacesFor, PATH_SEPARATOR } from '@/core/locations';
import type { Group, GroupKind } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import type { Option } from '@/ui/ChoiceField';
import { PickerField, type NewOption } from '@/ui/Picker';
import { tileColorAt } from '@/ui/theme/palettes';

export const groupOptions = (groups: readonly Group[]): Option<string>[] =>
  groups.map(({ id, path }) => ({ value: id, label: path }));

const newCategoriesFor = (categories: readonly Group[], name: string): string[][] =>
  name === '' || findNamed(categories, null, name) ? [] : [[name]];
const NEW_GROUPS_FOR = { category: newCategoriesFor, location: newPlacesFor };

/** What a picker needs to choose a category or location, or create one. */
export function useGroupPicker(kind: GroupKind): {
  options: Option<string>[];
  noneLabel: string;
  newOptionsFor: (typed: string) => NewOption[];
} {
  const app = useApp();
  const groups = useOwnerSetup().scope.catalog[kind];
  const { run } = useAction();
  return {
    options: groupOptions(groups),
    noneLabel: commonCopy.none,
    newOptionsFor: (typed) =>
      NEW_GROUPS_FOR[kind](groups, typed).map((names) => ({
        name: names.join(PATH_SEPARATOR),
        create: () => run(() => createGroupAtPath(app, kind, names, tileColorAt(groups.length))),
      })),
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
