import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useOwnerSetup } from '@/hooks/useApp';
import { reminderCopy } from '@/i18n/reminders';
import { Button } from '@/ui/Button';

/** Locked without Premium, and then leads there. */
export function AddReminderButton({ itemId }: { itemId?: string }): ReactElement {
  const { premium } = useOwnerSetup();
  const label = itemId ? reminderCopy.addToItem : reminderCopy.add;
  const form = { pathname: '/reminder/new', params: itemId ? { itemId } : {} } as const;
  return (
    <Button
      variant={premium && !itemId ? 'primary' : 'secondary'}
      icon={premium ? Plus : Lock}
      label={label}
      spokenLabel={premium ? label : reminderCopy.locked(label)}
      onPress={() => router.push(premium ? form : '/premium')}
    />
  );
}
