import Coins from 'lucide-react-native/icons/coins';
import Receipt from 'lucide-react-native/icons/receipt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { isSameErrand, type Errand } from '@/actions/assistant/evidence';
import type { AttachmentFile } from '@/core/model';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { assistantCopy } from '@/i18n/assistant';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Inline, Section } from '@/ui/layout';

import type { EntryProps } from '../entry/types';
import { CreditStatus } from './CreditStatus';
import { SuggestionReview } from './SuggestionReview';
import type { Consultation } from './useConsultation';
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

interface PanelProps extends EntryProps {
  consultation: Consultation;
  /** Scrolls the form, whose direct child the panel is. */
  scrollTo: (y: number) => void;
}

function Errands({ entry, onChange, consultation, scrollTo }: PanelProps): ReactElement {
  const { hasServer } = useApp().assistant;
  const credits = useCredits();
  const { calling, lost, review } = consultation;
  const revealed = useRef<object>(null);

  function revealOutcome({ nativeEvent }: LayoutChangeEvent): void {
    const outcome = review?.answer ?? lost;
    if (!outcome || outcome === revealed.current) return;
    revealed.current = outcome;
    scrollTo(nativeEvent.layout.y);
  }

  return (
    <View onLayout={revealOutcome}>
      <Section title={assistantCopy.title}>
        {review ? (
          <SuggestionReview
            {...review}
            entry={entry}
            onChange={onChange}
            onAccepted={consultation.noteAccepted}
            onDone={consultation.endReview}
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
                busy={isSameErrand(errand, calling)}
                disabled={calling !== undefined || !hasServer || credits?.remaining === 0}
                onPress={() => consultation.ask(errand, entry)}
              />
            ))}
          </Inline>
        )}
        {lost && !review && !calling && (
          <Banner
            actions={[
              { label: assistantCopy.lost.again, onPress: () => consultation.askAgain(lost) },
            ]}
          >
            {assistantCopy.lost.offer(assistantCopy.tasks[lost.errand.task])}
          </Banner>
        )}
        <CreditStatus credits={credits} />
      </Section>
    </View>
  );
}

export function AssistantPanel(props: PanelProps): ReactElement | null {
  return useOwnerSetup().settings.aiEnabled ? <Errands {...props} /> : null;
}
