import type { ReactElement } from 'react';

import type { Item } from '@/core/model';
import { captureCopy } from '@/i18n/capture';
import { Card, Section } from '@/ui/layout';

import { AttachmentRow } from './AttachmentRow';

export function ItemAttachments({ item }: { item: Item }): ReactElement | null {
  if (item.attachments.length === 0) return null;
  return (
    <Section title={captureCopy.attachments.title}>
      <Card flush>
        {item.attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.filePath}
            attachment={attachment}
            subtitle={[captureCopy.kinds[attachment.kind], attachment.extracted?.seller]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
      </Card>
    </Section>
  );
}
