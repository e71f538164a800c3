import { Refusal } from '../refusal';

export type Step =
  'reading' | 'packing' | 'uploading' | 'downloading' | 'checking' | 'unpacking' | 'switching';

export interface StepProgress {
  step: Step;
  /** From 0 to 1. */
  share: number;
}

/** How a screen follows a backup or a restore, and stops it. */
export interface JobControls {
  signal?: AbortSignal;
  onProgress?: (progress: StepProgress) => void;
}

/** The owner stopped the job. */
export class Stopped extends Refusal {}
