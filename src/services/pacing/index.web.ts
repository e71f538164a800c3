/** A file costs about five trips to another process, and those overlap well. */
export const FILES_AT_ONCE = 16;

/** A browser's file calls make room by themselves, and timers would crawl in a hidden tab. */
export async function yieldToScreen(): Promise<void> {}
