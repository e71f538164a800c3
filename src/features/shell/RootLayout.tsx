import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useOwnerSetup } from '@/hooks/useApp';
import '@/hooks/useUnloadGuard';
import { shellCopy } from '@/i18n/shell';
import { OwnerSetupContext } from '@/providers/contexts';
import { GateFailure } from '@/providers/GateFailure';
import { ReadinessGate, type FailureProps } from '@/providers/ReadinessGate';
import { Themed } from '@/providers/Themed';
import { LayerHost } from '@/ui/layers/LayerHost';

import { FileSweep } from '../capture/FileSweep';
import { ListStateContext } from '../finding/listState';
import { DraftOffers } from '../drafts/DraftOffers';
import { ListStateProvider } from '../finding/ListStateProvider';
import { EntitlementCheck } from '../premium/EntitlementCheck';
import { EvictionWarning } from '../recovery/EvictionWarning';
import { ReminderRuntime } from '../reminders/ReminderRuntime';
import { SearchIndexGate } from '../search/SearchIndexGate';
import { DeferredSafekeeping, deferredScreen, useFetchAhead } from './deferredScreen';
import { LayerGuard } from './LayerGuard';
import { LongWriteProgress } from './LongWriteProgress';
import { screenLayout, STACK_OPTIONS } from './navigation';
import { Onboarding } from './Onboarding';

void preventAutoHideAsync();

function App(): ReactElement {
  const { settings } = useOwnerSetup();
  useEffect(() => hideSplash(), []);
  useFetchAhead();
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
            <DeferredSafekeeping />
            <FileSweep />
            <DraftOffers />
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

const RecoveryScreen = deferredScreen<FailureProps>('recovery');

function Recovery(props: FailureProps): ReactElement {
  return (
    <Themed>
      <RecoveryScreen {...props} />
    </Themed>
  );
}

export function RootLayout(): ReactElement {
  return (
    <ReadinessGate failure={Recovery}>
      <App />
    </ReadinessGate>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return <GateFailure title={shellCopy.crashed} error={error} retry={retry} />;
}
