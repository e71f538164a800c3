import { useState, type ReactElement } from 'react';

import { deleteGroup, saveGroup } from '@/actions/groups';
import { childrenOf, isTopLevel } from '@/core/locations';
import type { Group, GroupKind } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { organizeCopy } from '@/i18n/organize';
import { GROUP_ICONS, presetIconOf } from '@/i18n/presets';
import { ChoiceField } from '@/ui/ChoiceField';
import { FormSheet } from '@/ui/FormSheet';
import { PickerField } from '@/ui/Picker';
import { Swatches } from '@/ui/Swatches';
import { TextField } from '@/ui/TextField';
import { TILE_COLORS, tileColorAt } from '@/ui/theme/palettes';

import { DeleteSheet } from './DeleteSheet';
import { groupOptions } from './GroupPicker';
import { defaultIconOf } from './paint';

interface GroupSheetProps {
  kind: GroupKind;
  /** Absent for a new one. */
  group?: Group;
  /** Where a new one starts out. */
  parent?: Group;
  onClose: () => void;
  onDeleted?: () => void;
}

const COLORS = Object.entries(TILE_COLORS).map(([label, color]) => ({
  label,
  color,
  value: color,
}));
const { fields } = organizeCopy;

export function GroupSheet({
  kind,
  group,
  parent,
  onClose,
  onDeleted = onClose,
}: GroupSheetProps): ReactElement {
  const app = useApp();
  const others = useOwnerSetup().scope.catalog[kind].filter(({ id }) => id !== group?.id);
  const [start] = useState<Omit<Group, 'id' | 'path'>>(
    group ?? {
      name: '',
      icon: null,
      color: tileColorAt(others.length),
      parentId: parent?.id ?? null,
    },
  );
  const [draft, setDraft] = useState(start);
  const [deleting, setDeleting] = useState(false);
  const { run, errors } = useAction(['name', 'parentId']);
  const change = (part: Partial<Group>): void => setDraft({ ...draft, ...part });
  const save = (): void =>
    void run(() =>
      saveGroup(app, kind, { ...draft, icon: draft.icon ?? presetIconOf(kind, draft.name) }).then(
        onClose,
      ),
    );
  const defaultIcon = defaultIconOf(kind, draft.parentId);
  const icons = [
    { value: null, label: defaultIcon },
    ...GROUP_ICONS.filter((icon) => icon !== defaultIcon).map((icon) => ({
      value: icon,
      label: icon,
    })),
  ];

  return (
    <FormSheet
      title={organizeCopy[group ? 'editTitle' : 'add'][kind]}
      unsaved={draft !== start}
      onSave={save}
      onDelete={group && (() => setDeleting(true))}
      onClose={onClose}
    >
      <TextField
        label={fields.name}
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={save}
      />
      {kind === 'location' && (
        <PickerField
          label={fields.parent}
          noneLabel={fields.noParent}
          options={groupOptions(others.filter(isTopLevel))}
          value={draft.parentId}
          error={errors.parentId}
          onChange={(parentId) => change({ parentId })}
        />
      )}
      <Swatches<string | null>
        label={fields.color}
        options={COLORS}
        value={draft.color}
        onChange={(color) => change({ color })}
      />
      <ChoiceField
        label={fields.icon}
        options={icons}
        value={draft.icon === defaultIcon ? null : draft.icon}
        onChange={(icon) => change({ icon })}
      />
      {deleting && group && (
        <DeleteSheet
          target={{ ...group, kind }}
          childCount={childrenOf(others, group.id).length}
          successors={others.map((other) => ({
            value: other.id,
            label: other.path,
            takesChildren: isTopLevel(other),
          }))}
          remove={(successorId, views) =>
            deleteGroup(app, kind, group.id, successorId, views).then(onDeleted)
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
