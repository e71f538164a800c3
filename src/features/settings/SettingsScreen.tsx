import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import Star from 'lucide-react-native/icons/star';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { useOwnerSetup } from '@/hooks/useApp';
import { importCopy } from '@/i18n/importing';
import { premiumCopy } from '@/i18n/premium';
import { settingsCopy } from '@/i18n/settings';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

import { AssistantSettings } from '../assistant/AssistantSettings';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { CurrencyField } from './CurrencyField';

export function SettingsScreen(): ReactElement {
  const { premium } = useOwnerSetup();
  return (
    <Screen title={settingsCopy.title}>
      <Card flush>
        <ListRow
          icon={Star}
          title={premiumCopy.title}
          detail={premium ? settingsCopy.active : premiumCopy.free}
          onPress={() => router.push('/premium')}
        />
        <ListRow
          icon={Archive}
          title={settingsCopy.backup}
          onPress={() => router.push('/backup')}
        />
        <ListRow icon={Table} title={importCopy.title} onPress={() => router.push('/import')} />
        <ListRow
          icon={FileText}
          title={settingsCopy.export}
          subtitle={settingsCopy.exportHint}
          onPress={() => router.push('/export')}
        />
      </Card>
      <CurrencyField />
      <AppearanceSettings />
      <ReminderSettings />
      <AssistantSettings />
    </Screen>
  );
}
