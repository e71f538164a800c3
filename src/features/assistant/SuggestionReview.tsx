import type { ReactElement } from 'react';

import { proposalsFor, type Proposal } from '@/actions/assistant/proposals';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { assistantCopy } from '@/i18n/assistant';
import { commonCopy } from '@/i18n/common';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, Column, Inline } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';

import type { EntryProps } from '../entry/types';
import type { Review } from './useConsultation';

interface ReviewProps extends EntryProps, Review {
  onAccepted: (labels: readonly string[]) => void;
  onDone: () => void;
}

interface ProposalRowProps {
  proposal: Proposal;
  accepted: boolean;
  onAccept: () => void;
}

const { review } = assistantCopy;

function ProposalRow({ proposal, accepted, onAccept }: ProposalRowProps): ReactElement {
  const { label, suggested, current, remark, change } = proposal;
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
          onPress={onAccept}
        />
      )}
    </Inline>
  );
}

/** In the form rather than over it, since the owner may be typing when the answer comes. */
export function SuggestionReview({
  answer,
  errand: { invoice },
  accepted,
  onAccepted,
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
  const proposals = proposalsFor(answer.suggestion, situation);
  const open = proposals.filter(({ label, change }) => change && !accepted.includes(label));

  function accept(chosen: readonly Proposal[]): void {
    for (const { change } of chosen) if (change) onChange(change);
    onAccepted(chosen.map(({ label }) => label));
  }

  return (
    <Card role="group" aria-label={review.title}>
      <LiveText variant="strong">{review.title}</LiveText>
      {answer.sample && <Banner tone="warning">{review.sample}</Banner>}
      {proposals.map((proposal) => (
        <ProposalRow
          key={proposal.label}
          proposal={proposal}
          accepted={accepted.includes(proposal.label)}
          onAccept={() => accept([proposal])}
        />
      ))}
      <Inline wrap>
        <Button grow variant="plain" label={commonCopy.done} onPress={onDone} />
        {open.length > 1 && (
          <Button grow variant="secondary" label={review.acceptAll} onPress={() => accept(open)} />
        )}
      </Inline>
    </Card>
  );
}
