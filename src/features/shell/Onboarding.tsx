import { useState, type ReactElement } from 'react';

import { useChangeSettings } from '@/hooks/useChangeSettings';
import { commonCopy } from '@/i18n/common';
import { settingsCopy } from '@/i18n/settings';
import { shellCopy } from '@/i18n/shell';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card, Inline } from '@/ui/layout';
import { ToggleRow } from '@/ui/ListRow';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';

export function Onboarding(): ReactElement {
  const copy = shellCopy.onboarding;
  const change = useChangeSettings();
  const [onLast, setOnLast] = useState(false);
  const [aiEnabled, setAiEnabled] = useState(false);
  const { note, ...panel } = onLast ? copy.assistant : copy.storage;

  const footer = onLast ? (
    <Inline>
      <Button variant="secondary" label={commonCopy.back} onPress={() => setOnLast(false)} />
      <Button grow label={copy.start} onPress={() => change({ onboarded: true, aiEnabled })} />
    </Inline>
  ) : (
    <Button label={copy.next} onPress={() => setOnLast(true)} />
  );
  return (
    <Screen footer={footer}>
      <Placeholder {...panel} />
      {onLast && (
        <Card flush>
          <ToggleRow title={settingsCopy.allowAi} checked={aiEnabled} onChange={setAiEnabled} />
        </Card>
      )}
      <AppText variant="small" tone="muted" centered>
        {note}
      </AppText>
      <AppText variant="label" tone="muted" centered>
        {copy.step(onLast ? 2 : 1, 2)}
      </AppText>
    </Screen>
  );
}
