import type { AppContext } from '@/actions/context';

/** With `EXPO_PUBLIC_TEST_TOOLS=1`, Metro puts `testing/tools` in this file's place. */
export function exposeTestTools(_context: AppContext): void {}
