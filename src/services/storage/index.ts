// Only a browser can have the database open twice, or evict it.

export async function claimStorage(): Promise<void> {}

export const isStorageLasting = async (): Promise<boolean> => true;

export const retryOpening = (reopen: () => void): void => reopen();
