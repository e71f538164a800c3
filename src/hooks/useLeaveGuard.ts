import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirmDiscard } from '@/ui/confirm';

import { useUnloadGuard } from './useUnloadGuard';

/** Asks before a screen with unsaved changes is left. Call the result once they are saved. */
export function useLeaveGuard(unsaved: boolean, confirmLeave = confirmDiscard): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmLeave())) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
