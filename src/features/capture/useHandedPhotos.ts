import { useEffect, useEffectEvent } from 'react';

import { pathsOf } from '@/core/files';
import type { PhotoFile } from '@/core/model';
import type { FileHold } from '@/services/files/types';

import type { EntryFilesProps } from '../entry/types';

interface Handover {
  photos: PhotoFile[];
  /** Covers the moment between one screen's closing and the next one's opening. */
  bridge: FileHold;
}

// Not in the route's parameters, which outlive a reload while unsaved files do not.
let waiting: Handover | null = null;

export function handToEditor(photos: PhotoFile[], bridge: FileHold): void {
  bridge.keep(pathsOf({ photos }));
  waiting = { photos, bridge };
}

/** Puts the photos that led to the editor into its entry. */
export function useHandedPhotos({ onChange, draft }: EntryFilesProps): void {
  const collect = useEffectEvent(() => {
    if (!waiting) return;
    const { photos, bridge } = waiting;
    waiting = null;
    void draft.store(async (hold) => hold.keep(bridge.end()));
    onChange({ photos });
  });
  useEffect(() => collect(), []);
}
