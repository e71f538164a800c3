import { useState, type ReactElement } from 'react';

import { acceptProposal, proposalsFor, type Proposal } from '@/actions/assistant/proposals';
import type { Answer } from '@/core/assist/wire';
import type { AttachmentFile } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { assistantCopy } from '@/i18n/assistant';
import { commonCopy } from '@/i18n/common';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, Column, Inline } from '@/ui/layout';

import type { EntryProps } from '../entry/types';

interface ReviewProps extends EntryProps {
  answer: Answer;
  invoice?: AttachmentFile;
  onDone: () => void;
}

const { review } = assistantCopy;

function ProposalRow({
  proposal,
  onChange,
}: {
  proposal: Proposal;
  onChange: EntryProps['onChange'];
}): ReactElement {
  const app = useApp();
  const { run } = useAction();
  const [accepted, setAccepted] = useState(false);
  const { label, suggested, current, remark, change } = proposal;

  async function accept(): Promise<void> {
    onChange(await acceptProposal(app, proposal));
    setAccepted(true);
  }

  return (
    <Inline>
      <Column gap="none" grow>
        <AppText variant="smallStrong" tone="muted">
          {label}
        </AppText>
        <AppText>{suggested}</AppText>
        <AppText variant="small" tone="muted">
          {accepted ? review.accepted : review.beside(current, remark)}
        </AppText>
      </Column>
      {change && !accepted && (
        <Button
          variant="secondary"
          label={review.accept}
          spokenLabel={`${review.accept} ${label}`}
          onPress={() => void run(accept)}
        />
      )}
    </Inline>
  );
}

/** In the form rather than over it, since the owner may be typing when the answer comes. */
export function SuggestionReview({
  answer,
  invoice,
  entry,
  onChange,
  onDone,
}: ReviewProps): ReactElement {
  const { locale } = useApp();
  const { money, formatDay, scope } = useOwnerSetup();
  const situation = {
    entry,
    invoice,
    categories: scope.catalog.category,
    money,
    locale,
    formatDay,
  };
  return (
    <Card role="group" aria-label={review.title} aria-live="polite">
      {answer.sample && <Banner tone="warning">{review.sample}</Banner>}
      {proposalsFor(answer.suggestion, situation).map((proposal) => (
        <ProposalRow key={proposal.label} proposal={proposal} onChange={onChange} />
      ))}
      <Button variant="plain" label={commonCopy.done} onPress={onDone} />
    </Card>
  );
}
