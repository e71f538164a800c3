import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useOwnerSetup } from '@/hooks/useApp';
import '@/hooks/useUnloadGuard';
import { shellCopy } from '@/i18n/shell';
import { OwnerSetupContext } from '@/providers/contexts';
import { GateFailure } from '@/providers/GateFailure';
import { ReadinessGate } from '@/providers/ReadinessGate';
import { LayerHost } from '@/ui/layers/LayerHost';

import { BackupRuntime } from '../backup/BackupRuntime';
import { FileSweep } from '../capture/FileSweep';
import { ListStateContext } from '../finding/listState';
import { DraftOffers } from '../drafts/DraftOffers';
import { ListStateProvider } from '../finding/ListStateProvider';
import { EntitlementCheck } from '../premium/EntitlementCheck';
import { EvictionWarning } from '../recovery/EvictionWarning';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { SetAsideFiles } from '../recovery/SetAsideFiles';
import { ReminderRuntime } from '../reminders/ReminderRuntime';
import { SearchIndexGate } from '../search/SearchIndexGate';
import { LayerGuard } from './LayerGuard';
import { LongWriteProgress } from './LongWriteProgress';
import { screenLayout, STACK_OPTIONS } from './navigation';
import { Onboarding } from './Onboarding';

void preventAutoHideAsync();

function App(): ReactElement {
  const { settings } = useOwnerSetup();
  useEffect(() => hideSplash(), []);
  return (
    <>
      <LayerHost contexts={[OwnerSetupContext, ListStateContext]}>
        {settings.onboarded ? (
          <SearchIndexGate>
            <ListStateProvider>
              <Stack screenOptions={STACK_OPTIONS} screenLayout={screenLayout} />
            </ListStateProvider>
            <EntitlementCheck />
            <ReminderRuntime />
            <BackupRuntime />
            <FileSweep />
            <DraftOffers />
            <SetAsideFiles />
            <EvictionWarning />
          </SearchIndexGate>
        ) : (
          <Onboarding />
        )}
      </LayerHost>
      <LayerGuard />
      <LongWriteProgress />
    </>
  );
}

export function RootLayout(): ReactElement {
  return (
    <ReadinessGate failure={RecoveryScreen}>
      <App />
    </ReadinessGate>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <GateFailure title={shellCopy.crashed} error={error} retry={retry} />;
}
