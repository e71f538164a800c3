import type { ReactElement } from 'react';

import { createGroupAtPath } from '@/actions/groups';
import type { Group, GroupKind } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import type { Option } from '@/ui/ChoiceField';
import { PickerField } from '@/ui/Picker';
import { tileColorAt } from '@/ui/theme/palettes';

export const groupOptions = (groups: readonly Group[]): Option<string>[] =>
  groups.map(({ id, path }) => ({ value: id, label: path }));

/** What a picker needs to choose a category or location, or create one. */
export function useGroupPicker(kind: GroupKind): {
  options: Option<string>[];
  noneLabel: string;
  onCreate: (name: string) => Promise<string | undefined>;
} {
  const app = useApp();
  const groups = useOwnerSetup().scope.catalog[kind];
  const { run } = useAction();
  return {
    options: groupOptions(groups),
    noneLabel: commonCopy.none,
    onCreate: (path) => run(() => createGroupAtPath(app, kind, path, tileColorAt(groups.length))),
  };
}

interface GroupPickerFieldProps {
  kind: GroupKind;
  value: string | null;
  onChange: (id: string | null) => void;
}

export function GroupPickerField({ kind, ...field }: GroupPickerFieldProps): ReactElement {
  return <PickerField label={itemCopy.fields[kind]} {...useGroupPicker(kind)} {...field} />;
}
