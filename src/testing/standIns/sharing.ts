import type { OutgoingFile, Sharing } from '@/services/sharing/types';

/** Each `uri` is a path that a test can read, or give to the file stand-in's `nextPick`. */
export function createSharingStandIn(): Sharing & Record<'shared' | 'opened', OutgoingFile[]> {
  const shared: OutgoingFile[] = [];
  const opened: OutgoingFile[] = [];
  return {
    shared,
    opened,
    share: async (file) => void shared.push(file),
    open: async (file) => void opened.push(file),
  };
}
