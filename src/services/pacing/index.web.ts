/** A browser's file calls make room by themselves, and timers would crawl in a hidden tab. */
export async function yieldToScreen(): Promise<void> {}
