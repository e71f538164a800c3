import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FROM_FILES, takeInAttachments } from '@/actions/capture/attachments';
import type { Source } from '@/actions/capture/intake';
import { LARGEST_IMAGE_BYTES } from '@/actions/capture/originals';
import { LIMITS } from '@/core/limits';
import type { AttachmentFile } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';
import { Button, IconButton } from '@/ui/Button';
import { Choices, optionsFrom } from '@/ui/ChoiceField';
import { FieldNote } from '@/ui/Field';
import { Card, Inline, Section } from '@/ui/layout';
import { space } from '@/ui/theme';

import type { EntryFilesProps } from '../entry/types';
import { AttachmentRow } from './AttachmentRow';
import { CameraSheet } from './PhotoTaker';

const copy = captureCopy.attachments;
const KINDS = optionsFrom(captureCopy.kinds);

export function AttachmentsField({
  entry: { attachments },
  onChange,
  draft,
}: EntryFilesProps): ReactElement {
  const app = useApp();
  const [shooting, setShooting] = useState(false);

  async function add(source: Source): Promise<boolean> {
    const added = await draft.takeIn((hold) => takeInAttachments(app, hold, source));
    onChange((current) => ({ attachments: [...current.attachments, ...added] }));
    return added.length > 0;
  }

  function replace(old: AttachmentFile, next: AttachmentFile[]): void {
    onChange({ attachments: attachments.flatMap((each) => (each === old ? next : each)) });
  }

  return (
    <Section title={copy.title}>
      {attachments.map((attachment) => (
        <Card flush key={attachment.filePath}>
          <AttachmentRow
            attachment={attachment}
            subtitle={attachment.extracted?.seller ?? undefined}
          />
          <Inline wrap style={styles.controls}>
            <Choices
              label={copy.kindOf(attachment.name)}
              options={KINDS}
              value={attachment.kind}
              onChange={(kind) => replace(attachment, [{ ...attachment, kind }])}
            />
            <IconButton
              icon={Trash}
              tone="muted"
              label={commonCopy.remove(attachment.name)}
              onPress={() => replace(attachment, [])}
            />
          </Inline>
        </Card>
      ))}
      <Inline wrap>
        <Button
          grow
          variant="secondary"
          icon={Camera}
          label={captureCopy.photos.screenTitle}
          spokenLabel={copy.addPhoto}
          disabled={draft.busy}
          onPress={() => setShooting(true)}
        />
        <Button
          grow
          variant="secondary"
          icon={Paperclip}
          label={copy.file}
          spokenLabel={copy.addFile}
          busy={draft.busy}
          onPress={() => void add(FROM_FILES)}
        />
      </Inline>
      <FieldNote hint={copy.hint(LIMITS.attachmentBytes, LARGEST_IMAGE_BYTES)} />
      {shooting && (
        <CameraSheet title={copy.cameraTitle} add={add} onClose={() => setShooting(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', paddingLeft: space.lg, paddingRight: space.xs },
});
