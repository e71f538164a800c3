import Coins from 'lucide-react-native/icons/coins';
import Receipt from 'lucide-react-native/icons/receipt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';

import { askAssistant } from '@/actions/assistant/ask';
import type { Errand } from '@/actions/assistant/evidence';
import type { Answer } from '@/core/assist/wire';
import type { AttachmentFile } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { assistantCopy } from '@/i18n/assistant';
import { Button } from '@/ui/Button';
import { Inline, Section } from '@/ui/layout';

import type { EntryProps } from '../entry/types';
import { CreditStatus } from './CreditStatus';
import { SuggestionReview } from './SuggestionReview';
import { useCredits } from './useCredits';

const ICONS = { recognize: Sparkles, value: Coins, invoice: Receipt };

/** With several invoices, each has a button of its own. */
function errandsFor(attachments: readonly AttachmentFile[]): (Errand & { label: string })[] {
  const { tasks, evaluateNamed } = assistantCopy;
  const invoices = attachments.filter(({ kind }) => kind === 'invoice');
  return [
    { task: 'recognize', label: tasks.recognize },
    { task: 'value', label: tasks.value },
    ...(invoices.length > 1
      ? invoices.map((invoice) => ({ invoice, label: evaluateNamed(invoice.name) }))
      : [{ invoice: invoices[0], label: tasks.invoice }]
    ).map((errand) => ({ ...errand, task: 'invoice' as const })),
  ];
}

function Errands({ entry, onChange }: EntryProps): ReactElement {
  const app = useApp();
  const credits = useCredits();
  const { run, busy } = useAction();
  const [tapped, setTapped] = useState<number>();
  const [reply, setReply] = useState<{ answer: Answer; invoice?: AttachmentFile }>();

  async function ask(errand: Errand, index: number): Promise<void> {
    setTapped(index);
    setReply({ answer: await askAssistant(app, errand, entry), invoice: errand.invoice });
  }

  return (
    <Section title={assistantCopy.title}>
      {reply ? (
        <SuggestionReview
          {...reply}
          entry={entry}
          onChange={onChange}
          onDone={() => setReply(undefined)}
        />
      ) : (
        <Inline wrap>
          {errandsFor(entry.attachments).map((errand, index) => (
            <Button
              key={index}
              grow
              variant="secondary"
              icon={ICONS[errand.task]}
              label={errand.label}
              busy={busy && tapped === index}
              disabled={busy || !app.assistant.hasServer || credits?.remaining === 0}
              onPress={() => void run(() => ask(errand, index))}
            />
          ))}
        </Inline>
      )}
      <CreditStatus credits={credits} />
    </Section>
  );
}

export function AssistantPanel(props: EntryProps): ReactElement | null {
  return useOwnerSetup().settings.aiEnabled ? <Errands {...props} /> : null;
}
