import { useEffect, useState, type ReactNode } from 'react';

import { updateSearchIndex } from '@/actions/search';
import { useApp } from '@/hooks/useApp';
import { searchCopy } from '@/i18n/search';
import { GateFailure } from '@/providers/GateFailure';
import { Placeholder } from '@/ui/Placeholder';
import { Progress } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';

const copy = searchCopy.rebuilding;

/** Covers the app while the index is rebuilt, since a partial one would deny what is owned. */
export function SearchIndexGate({ children }: { children: ReactNode }): ReactNode {
  const app = useApp();
  const [share, setShare] = useState<number | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  useEffect(() => {
    if (failure) return;
    updateSearchIndex(app, setShare).then(
      () => setShare(null),
      (error: unknown) => setFailure({ error }),
    );
  }, [app, failure]);

  if (failure) {
    return <GateFailure title={copy.failed} error={failure.error} retry={() => setFailure(null)} />;
  }
  if (share === null) return children;
  return (
    <Screen>
      <Placeholder emoji="🔍" title={copy.title} body={copy.body} />
      <Progress label={copy.progress} share={share} />
    </Screen>
  );
}
