import { closeLayers } from '@/ui/layers/stack';

import { redirectSystemPath as skipSignIn } from '../backup/signInLink';

/** The path that a link from outside opens, or null to stay. It must not open beneath a sheet. */
export function redirectSystemPath(
  link: Parameters<typeof skipSignIn>[0],
): string | null | Promise<string | null> {
  const path = skipSignIn(link);
  if (path === null || link.initial) return path;
  return closeLayers().then((closed) => (closed ? path : null));
}
