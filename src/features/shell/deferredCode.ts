import { loadLexicon } from '@/core/search/lexicon/loading';
import { prepareScanner } from '@/services/camera';
import { defer } from '@/ui/deferred';

import { viewfinderCode } from '../capture/Viewfinder';

// The editor and the reminder form read the lexicon while they draw.
export const screenCode = defer(async () => {
  const [{ LATER_SCREENS }] = await Promise.all([import('./laterScreens'), loadLexicon()]);
  return LATER_SCREENS;
});

/** All that the launch left out, soonest needed first. A failure is told where its part is used. */
export async function fetchDeferredCode(): Promise<void> {
  await Promise.allSettled([screenCode.load(), import('@/core/query/questions/question')]);
  await Promise.allSettled([
    viewfinderCode.load(),
    prepareScanner(),
    import('@/core/reminders/sentence'),
    import('@/formats/labelSheet'),
    import('axios'),
    import('react-native-view-shot'),
  ]);
}
