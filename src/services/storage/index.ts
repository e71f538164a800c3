/** Only a browser can have the database open twice, or evict it. */
export async function claimStorage(): Promise<void> {}
