import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import {
  useCallback,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { AppContext } from '@/actions/context';
import { FONT_FILES } from '@/ui/theme/fonts';
import { showToast } from '@/ui/toast';

import { OwnerSetupProvider } from './OwnerSetupProvider';
import { OpenAppContext } from './contexts';
import { createLiveClient } from './liveReads';
import { damage, openApp } from './openApp';

type Readiness = { app: AppContext; client: QueryClient } | { error: unknown } | null;

export interface FailureProps {
  error: unknown;
  /** The outcome is told once the app is back. */
  reopen: (outcome?: string) => void;
}

interface ReadinessGateProps {
  failure: ComponentType<FailureProps>;
  children: ReactNode;
}

function Told({ message }: { message: string }): null {
  useEffect(() => showToast(message), [message]);
  return null;
}

/** Holds the app back until its database is open, and again if that turns out to be damaged. */
export function ReadinessGate({
  failure: Failure,
  children,
}: ReadinessGateProps): ReactElement | null {
  const [readiness, setReadiness] = useState<Readiness>(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const damaged = damage.useValue();
  const [outcome, setOutcome] = useState<string>();
  const reopen = useCallback((message?: string) => {
    setOutcome(message);
    damage.set(null);
    setReadiness(null);
  }, []);

  const waiting = readiness === null;
  useEffect(() => {
    if (!waiting) return;
    openApp().then(
      (app) => setReadiness({ app, client: createLiveClient(app.db) }),
      (error: unknown) => setReadiness({ error }),
    );
  }, [waiting]);

  if (readiness === null || !(fontsLoaded || fontError)) return null;
  if ('error' in readiness) return <Failure error={readiness.error} reopen={reopen} />;
  if (damaged) setReadiness({ error: damaged });
  return (
    <OpenAppContext value={readiness.app}>
      <QueryClientProvider client={readiness.client}>
        <OwnerSetupProvider>
          {children}
          {outcome && <Told message={outcome} />}
        </OwnerSetupProvider>
      </QueryClientProvider>
    </OpenAppContext>
  );
}
