import { changeSettings } from '@/actions/settings';
import { showError } from '@/ui/toast';

import { useApp } from './useApp';

export function useChangeSettings(): (changes: Parameters<typeof changeSettings>[1]) => void {
  const app = useApp();
  return (changes) => void changeSettings(app, changes).catch(showError);
}
