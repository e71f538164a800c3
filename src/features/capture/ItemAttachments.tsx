import type { ReactElement } from 'react';

import { showAmount } from '@/actions/assistant/proposals';
import type { AttachmentFile, Item } from '@/core/model';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { Card, Section } from '@/ui/layout';

import { AttachmentRow } from './AttachmentRow';

export function ItemAttachments({ item }: { item: Item }): ReactElement | null {
  const { locale } = useApp();
  const { formatDay, money } = useOwnerSetup();
  if (item.attachments.length === 0) return null;

  function factsOf({ kind, extracted }: AttachmentFile): string {
    const { seller, date, price = null, currency = null } = extracted ?? {};
    const paid = price !== null && showAmount(price, currency, { money, locale });
    return [captureCopy.kinds[kind], seller, date && formatDay(date), paid]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Section title={captureCopy.attachments.title}>
      <Card flush>
        {item.attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.filePath}
            attachment={attachment}
            subtitle={factsOf(attachment)}
          />
        ))}
      </Card>
    </Section>
  );
}
