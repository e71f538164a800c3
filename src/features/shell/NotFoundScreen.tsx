import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { itemCopy } from '@/i18n/items';
import { shellCopy } from '@/i18n/shell';
import { Button } from '@/ui/Button';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <Placeholder emoji="🧭" {...shellCopy.notFound}>
        <Button label={itemCopy.gone.action} onPress={() => router.replace('/')} />
      </Placeholder>
    </Screen>
  );
}
