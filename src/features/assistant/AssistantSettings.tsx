import type { ReactElement } from 'react';

import { useOwnerSetup } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { assistantCopy } from '@/i18n/assistant';
import { settingsCopy } from '@/i18n/settings';
import { Card, Section } from '@/ui/layout';
import { ToggleRow } from '@/ui/ListRow';

import { CreditStatus } from './CreditStatus';
import { useCredits } from './useCredits';

function Balance(): ReactElement {
  return <CreditStatus credits={useCredits()} />;
}

export function AssistantSettings(): ReactElement {
  const { settings } = useOwnerSetup();
  const change = useChangeSettings();
  return (
    <Section title={assistantCopy.title}>
      <Card flush>
        <ToggleRow
          title={settingsCopy.allowAi}
          subtitle={assistantCopy.consent}
          checked={settings.aiEnabled}
          onChange={(aiEnabled) => change({ aiEnabled })}
        />
      </Card>
      {settings.aiEnabled && <Balance />}
    </Section>
  );
}
