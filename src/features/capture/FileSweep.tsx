import { useEffect } from 'react';

import { sweepFiles } from '@/actions/files/release';
import { useApp } from '@/hooks/useApp';

// Late enough for the first screen to have its rows and thumbnails.
const AFTER_LAUNCH_MS = 3000;

export function FileSweep(): null {
  const app = useApp();
  useEffect(() => {
    void app.files.reserve.keep();
    const timer = setTimeout(() => void sweepFiles(app), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [app]);
  return null;
}
