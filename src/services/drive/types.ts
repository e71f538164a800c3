import type { Instant } from '@/core/model';
import { Refusal } from '@/core/refusal';

import type { FileReader, FileWriter } from '../files/types';

export interface BackupLabel {
  name: string;
  fingerprint: string;
  items: number;
}

export interface DriveBackup extends Omit<BackupLabel, 'name'> {
  id: string;
  createdAt: Instant;
  size: number;
}

export interface Transfer {
  /** Takes the bytes moved since the last call, which are negative if an upload starts again. */
  advance: (bytes: number) => Promise<void>;
  signal?: AbortSignal;
}

/** The owner has to connect again. */
export class AccessEnded extends Refusal {}

/** The app's folder in the owner's Drive. There is no way to change or delete a backup. */
export interface Drive {
  /** Why this build cannot use Drive. */
  unavailable?: 'noClientId' | 'browser';
  /** What the screen must say, where this is not the real Drive. */
  notice?: string;
  /** False if the owner closes the sign-in. */
  connect: () => Promise<boolean>;
  disconnect: () => Promise<void>;
  /** Newest first. */
  list: () => Promise<DriveBackup[]>;
  upload: (file: FileReader, label: BackupLabel, transfer: Transfer) => Promise<void>;
  download: (backup: DriveBackup, into: FileWriter, transfer: Transfer) => Promise<void>;
}
