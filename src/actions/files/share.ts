import type { AppContext } from '../context';

/** Opens the share sheet for a stored file, or for a temporary one, which this uses up. */
export async function shareFile(
  { files, sharing }: AppContext,
  { path, name, mime }: { path: string; name: string; mime: string },
): Promise<void> {
  await sharing.share({ uri: await files.handOut(path, name), name, mime });
}
