import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { deleteWithUndo } from '@/actions/deleting/deleteItems';
import { moveItems } from '@/actions/items';
import type { GroupKind } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { deleteCopy } from '@/i18n/deleting';
import { selectionCopy as copy } from '@/i18n/filters';
import { listGroups } from '@/repositories/groups';
import { AppText } from '@/ui/AppText';
import { confirm, confirmDelete } from '@/ui/confirm';
import { Inline, layout } from '@/ui/layout';
import { PickerSheet } from '@/ui/Picker';
import { Tappable } from '@/ui/Tappable';
import { useTheme } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import { announceDeletion } from '../../items/announceDeletion';
import { useGroupPicker } from '../../organize/GroupPicker';
import { openExport } from '../../items/openExport';

interface TargetSheetProps {
  kind: GroupKind;
  count: number;
  onChange: (id: string | null) => void;
  onClose: () => void;
}

function TargetSheet({ kind, count, ...sheet }: TargetSheetProps): ReactElement {
  return (
    <PickerSheet
      title={copy.pick[kind](count)}
      value={undefined}
      {...useGroupPicker(kind)}
      {...sheet}
    />
  );
}

const withWarning = (unlisted: number, message: string): string =>
  unlisted > 0 ? `${copy.unlistedWarning(unlisted)} ${message}` : message;

export function SelectionActions({
  ids,
  countUnlisted,
  onDone,
}: {
  ids: readonly string[];
  countUnlisted: () => Promise<number>;
  onDone: () => void;
}): ReactElement {
  const app = useApp();
  const { colors } = useTheme();
  const [moving, setMoving] = useState<GroupKind | null>(null);
  const { run, busy } = useAction();

  async function move(kind: GroupKind, groupId: string | null): Promise<void> {
    const target = (await app.db.read((sql) => listGroups(sql, kind))).find(
      ({ id }) => id === groupId,
    );
    const unlisted = await countUnlisted();
    const question = {
      title: copy.changeTitle(kind, ids.length, target?.path),
      message: withWarning(unlisted, copy.changeMessage(kind)),
      confirm: copy.change,
    };
    if ((ids.length > 1 || unlisted > 0) && !(await confirm(question))) return;
    await moveItems(app, ids, kind, groupId);
    showToast(copy.changed(ids.length));
    onDone();
  }

  async function remove(): Promise<void> {
    const message = withWarning(await countUnlisted(), deleteCopy.message(ids.length));
    if (!(await confirmDelete(copy.deleteTitle(ids.length), message))) return;
    const deletion = await deleteWithUndo(app, ids);
    announceDeletion(copy.deleted(deletion.count), deletion);
    onDone();
  }

  const actions = [
    {
      label: copy.location,
      Glyph: MapPin,
      color: colors.accent,
      onPress: () => setMoving('location'),
    },
    {
      label: copy.category,
      Glyph: Tag,
      color: colors.accent,
      onPress: () => setMoving('category'),
    },
    {
      label: copy.export,
      Glyph: FileText,
      color: colors.accent,
      onPress: () => openExport(ids),
    },
    {
      label: commonCopy.delete,
      Glyph: Trash,
      color: colors.danger,
      onPress: () => void run(remove),
    },
  ];
  return (
    <Inline wrap gap="xs">
      {actions.map(({ label, Glyph, color, onPress }) => (
        <Tappable
          key={label}
          label={label}
          disabled={busy || ids.length === 0}
          onPress={onPress}
          style={[layout.centered, styles.action]}
        >
          <Glyph size={22} color={color} />
          <AppText variant="pill" color={color} centered>
            {label}
          </AppText>
        </Tappable>
      ))}
      {moving && (
        <TargetSheet
          kind={moving}
          count={ids.length}
          onChange={(groupId) => void run(() => move(moving, groupId))}
          onClose={() => setMoving(null)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
