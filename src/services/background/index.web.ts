/** A browser runs nothing for a page that is closed. */
export function runInBackground(_job: () => Promise<void>): void {}
