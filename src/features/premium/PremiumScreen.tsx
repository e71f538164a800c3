import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { buyPremium, restorePurchase } from '@/actions/premium';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { premiumCopy } from '@/i18n/premium';
import { hasGone } from '@/repositories/owned';
import { AppText, Emoji } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, Column, Inline } from '@/ui/layout';
import { goBack, Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';

import { useItemAllowance } from './useItemAllowance';

export function PremiumScreen(): ReactElement {
  const app = useApp();
  const { premium } = useOwnerSetup();
  const { isFull } = useItemAllowance();
  const { data: withGone = false } = useLiveRead(hasGone, [], { enabled: isFull });
  const { run, busy } = useAction();
  const { data: offer } = useQuery({ queryKey: ['offer'], queryFn: () => app.billing.getOffer() });

  const attempt = (action: typeof buyPremium): void =>
    void run(async () => {
      await action(app);
      showToast(premiumCopy.welcome);
    });

  const footer = premium ? (
    <Button label={commonCopy.done} onPress={goBack} />
  ) : (
    <>
      <Button label={premiumCopy.buy} disabled={busy} onPress={() => attempt(buyPremium)} />
      <Button
        variant="plain"
        label={premiumCopy.restore}
        disabled={busy}
        onPress={() => attempt(restorePurchase)}
      />
    </>
  );
  return (
    <Screen title={premiumCopy.title} footer={footer}>
      <AppText variant="title">{premium ? premiumCopy.active : premiumCopy.pitch}</AppText>
      {isFull && <Banner tone="warning">{premiumCopy.atLimit(withGone)}</Banner>}
      <Card gap="lg">
        {premiumCopy.benefits.map(({ emoji, title, body }) => (
          <Inline key={title} gap="lg">
            <Emoji symbol={emoji} size={28} />
            <Column gap="none" grow>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="small" tone="muted">
                {body}
              </AppText>
            </Column>
          </Inline>
        ))}
      </Card>
      {offer && <Banner>{offer.isTest ? premiumCopy.testNotice : offer.price}</Banner>}
    </Screen>
  );
}
