import type { ReactElement } from 'react';

import { useBasics } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { settingsCopy } from '@/i18n/settings';
import { Card } from '@/ui/layout';
import { ToggleRow } from '@/ui/ListRow';

export function AssistantSettings(): ReactElement {
  const { settings } = useBasics();
  const change = useChangeSettings();
  return (
    <Card flush>
      <ToggleRow
        title={settingsCopy.allowAi}
        checked={settings.aiEnabled}
        onChange={(aiEnabled) => change({ aiEnabled })}
      />
    </Card>
  );
}
