import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';

import { FROM_FILES, takeInAttachments } from '@/actions/capture/attachments';
import type { Source } from '@/actions/capture/intake';
import { LARGEST_IMAGE_BYTES } from '@/actions/capture/originals';
import { LIMITS } from '@/core/limits';
import type { AttachmentFile } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { Button } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { Inline, Section } from '@/ui/layout';

import type { EntryFilesProps } from '../entry/types';
import { AttachmentCard } from './AttachmentCard';
import { CameraSheet } from './PhotoTaker';

const copy = captureCopy.attachments;

export function AttachmentsField({
  entry: { name, attachments },
  onChange,
  draft,
}: EntryFilesProps): ReactElement {
  const app = useApp();
  const [shooting, setShooting] = useState(false);

  async function add(source: Source): Promise<boolean> {
    const added = await draft.takeIn((hold) => takeInAttachments(app, hold, source, name));
    onChange((current) => ({ attachments: [...current.attachments, ...added] }));
    return added.length > 0;
  }

  function replace(old: AttachmentFile, next: AttachmentFile[]): void {
    onChange({ attachments: attachments.flatMap((each) => (each === old ? next : each)) });
  }

  return (
    <Section title={copy.title}>
      {attachments.map((attachment) => (
        <AttachmentCard
          key={attachment.filePath}
          attachment={attachment}
          onChange={(changed) => replace(attachment, [changed])}
          onRemove={() => replace(attachment, [])}
        />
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
