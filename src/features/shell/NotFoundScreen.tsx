import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { itemCopy } from '@/i18n/items';
import { shellCopy } from '@/i18n/shell';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <Notice emoji="🧭" {...shellCopy.notFound}>
        <Button label={itemCopy.gone.action} onPress={() => router.replace('/')} />
      </Notice>
    </Screen>
  );
}
