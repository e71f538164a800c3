import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { withKind, withName } from '@/actions/capture/attachmentNames';
import type { AttachmentFile } from '@/core/model';
import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';
import { IconButton } from '@/ui/Button';
import { Choices, optionsFrom } from '@/ui/ChoiceField';
import { Card, Inline } from '@/ui/layout';
import { space } from '@/ui/theme';

import { NameSheet } from '../items/NameSheet';
import { AttachmentRow } from './AttachmentRow';

const copy = captureCopy.attachments;
const KINDS = optionsFrom(captureCopy.kinds);

interface AttachmentCardProps {
  attachment: AttachmentFile;
  onChange: (attachment: AttachmentFile) => void;
  onRemove: () => void;
}

/** An attachment in the editor. */
export function AttachmentCard({
  attachment,
  onChange,
  onRemove,
}: AttachmentCardProps): ReactElement {
  const [renaming, setRenaming] = useState(false);
  const { name, kind, extracted } = attachment;
  return (
    <Card flush>
      <AttachmentRow attachment={attachment} subtitle={extracted?.seller ?? undefined} />
      <Inline wrap gap="none" style={styles.controls}>
        <Choices
          label={copy.kindOf(name)}
          options={KINDS}
          value={kind}
          onChange={(next) => onChange(withKind(attachment, next))}
        />
        <Inline gap="none">
          <IconButton
            icon={Pencil}
            label={copy.renameOne(name)}
            onPress={() => setRenaming(true)}
          />
          <IconButton
            icon={Trash}
            tone="muted"
            label={commonCopy.remove(name)}
            onPress={onRemove}
          />
        </Inline>
      </Inline>
      {renaming && (
        <NameSheet
          title={copy.rename}
          label={copy.name}
          initialName={name}
          save={async (typed) => onChange(withName(attachment, typed))}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', paddingLeft: space.lg, paddingRight: space.xs },
});
