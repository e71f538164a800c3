import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { NewerDatabaseError } from '@/db/migrations';
import { commonCopy } from '@/i18n/common';
import { describeError } from '@/i18n/problems';
import { shellCopy } from '@/i18n/shell';
import { OpenElsewhereError } from '@/services/storage/errors';
import { Button } from '@/ui/Button';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';

import { Themed } from './Themed';

interface GateFailureProps {
  error: unknown;
  retry: () => unknown;
  title?: string;
}

function explain(error: unknown, title: string): { emoji: string; title: string; body: string } {
  const { gate } = shellCopy;
  if (error instanceof OpenElsewhereError)
    return { emoji: '🗂️', title: gate.elsewhereTitle, body: gate.elsewhereBody };
  if (error instanceof NewerDatabaseError)
    return { emoji: '⬆️', title: gate.newerTitle, body: gate.newerBody };
  return { emoji: '⚠️', title, body: describeError(error) };
}

export function GateFailure({
  error,
  retry,
  title = shellCopy.gate.failed,
}: GateFailureProps): ReactElement {
  useEffect(() => hideSplash(), []);
  return (
    <Themed>
      <Screen>
        <Placeholder {...explain(error, title)}>
          <Button label={commonCopy.retry} onPress={() => void retry()} />
        </Placeholder>
      </Screen>
    </Themed>
  );
}
