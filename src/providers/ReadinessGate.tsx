import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { AppContext } from '@/actions/context';
import { FONT_FILES } from '@/ui/theme/fonts';

import { OwnerSetupProvider } from './OwnerSetupProvider';
import { OpenAppContext } from './contexts';
import { GateFailure } from './GateFailure';
import { createLiveClient } from './liveReads';
import { openApp } from './openApp';

type Readiness = { app: AppContext; client: QueryClient } | { error: unknown } | null;

/** Holds the app back until its database is open, and says why if that fails. */
export function ReadinessGate({ children }: { children: ReactNode }): ReactElement | null {
  const [readiness, setReadiness] = useState<Readiness>(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  const waiting = readiness === null;
  useEffect(() => {
    if (!waiting) return;
    openApp().then(
      (app) => setReadiness({ app, client: createLiveClient(app.db) }),
      (error: unknown) => setReadiness({ error }),
    );
  }, [waiting]);

  if (readiness === null || !(fontsLoaded || fontError)) return null;
  if ('error' in readiness)
    return <GateFailure error={readiness.error} retry={() => setReadiness(null)} />;
  return (
    <OpenAppContext value={readiness.app}>
      <QueryClientProvider client={readiness.client}>
        <OwnerSetupProvider>{children}</OwnerSetupProvider>
      </QueryClientProvider>
    </OpenAppContext>
  );
}
