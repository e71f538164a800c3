import type { AppContext } from './context';

/** Called when a result is opened. */
export async function rememberSearch(_context: AppContext, _text: string): Promise<void> {}
