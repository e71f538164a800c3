import { isSignInRedirect } from '@/services/drive/redirect';

/** Android hands Google's redirect to the router as well, which has no screen for it. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isSignInRedirect(path)) return path;
  // At launch, the app was closed during the sign-in, which the owner has to begin again.
  return initial ? '/backup' : null;
}
