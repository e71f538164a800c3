import { afterEachStretch } from './stretches';

/** A file costs about five trips to another process, and those overlap well. */
export const FILES_AT_ONCE = 16;

/** Waits for a message, since a timer would crawl in a hidden tab. */
export const yieldToScreen = afterEachStretch(async () => {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  await new Promise((resolve) => (port1.onmessage = resolve));
  port1.close();
});
