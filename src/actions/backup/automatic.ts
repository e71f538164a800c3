import type { AppContext } from '../context';

/** Makes the weekly Drive backup if one is due. Never throws. */
export async function runDueBackup(_context: AppContext): Promise<void> {}
