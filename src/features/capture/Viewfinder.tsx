import type { ReactNode } from 'react';

import { defer } from '@/ui/deferred';
import { ReadFailure } from '@/ui/Loaded';

import type { CameraPictureProps } from './CameraPicture';

export const viewfinderCode = defer(() => import('./CameraPicture'));

/** Keeps the camera's library out of the launch. */
export function Viewfinder(props: CameraPictureProps): ReactNode {
  const { data: code, ...failure } = viewfinderCode.useLoaded();
  if (failure.error) return <ReadFailure {...failure} />;
  return code && <code.CameraPicture {...props} />;
}
