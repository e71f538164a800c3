import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';

import { fileNameOf } from '@/actions/capture/attachmentNames';
import { openAttachment } from '@/actions/capture/attachments';
import { shareFile } from '@/actions/files/share';
import type { AttachmentFile } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';

import { ImageViewer } from './ImageViewer';

/** Opens an image in the app and a PDF in the device's viewer. */
export function AttachmentRow({
  attachment,
  subtitle,
}: {
  attachment: AttachmentFile;
  subtitle?: string;
}): ReactElement {
  const app = useApp();
  const { run } = useAction();
  const [viewing, setViewing] = useState(false);
  const { name, filePath: path, mime } = attachment;
  const isImage = mime.startsWith('image/');
  const share = (): void =>
    void run(() => shareFile(app, { path, name: fileNameOf(attachment), mime }));
  return (
    <>
      <ListRow
        icon={isImage ? FileImage : FileText}
        title={name}
        subtitle={subtitle}
        onPress={() =>
          isImage ? setViewing(true) : void run(() => openAttachment(app, attachment))
        }
      />
      {viewing && (
        <ImageViewer
          title={name}
          path={path}
          footer={
            <Button variant="secondary" label={captureCopy.attachments.share} onPress={share} />
          }
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}
