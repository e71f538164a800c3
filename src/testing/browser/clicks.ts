import type { BrowserContext } from '@playwright/test';

/**
 * Playwright clicks on without the pause in which a person reads, so two clicks at one spot would
 * be a double tap. This dates each click a minute after the last, except within a double click.
 */
export async function spaceOutClicks(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    let pauses = 0;
    function postdate(click: MouseEvent): void {
      if (click.detail === 1) pauses += 60_000;
      Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + pauses });
    }
    window.addEventListener('click', postdate, { capture: true });
  });
}
