import type { ReactElement } from 'react';

import { useApp } from '@/hooks/useApp';
import { assistantCopy } from '@/i18n/assistant';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';

import type { useCredits } from './useCredits';

export function CreditStatus({
  credits,
}: {
  credits: ReturnType<typeof useCredits>;
}): ReactElement {
  const { hasServer } = useApp().assistant;
  if (!hasServer) return <Banner tone="warning">{assistantCopy.noServer}</Banner>;
  return (
    <>
      {credits?.remaining === 0 && (
        <Banner tone="warning">{assistantCopy.noCredits(credits.renewsOn)}</Banner>
      )}
      <AppText variant="small" tone="muted">
        {credits
          ? assistantCopy.balance(credits.remaining, credits.renewsOn)
          : assistantCopy.balanceUnknown}
      </AppText>
    </>
  );
}
