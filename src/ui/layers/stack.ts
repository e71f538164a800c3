import { createContext, type Context, type ReactNode } from 'react';

import { observable } from '../observable';

export interface LayerProps {
  label: string;
  /** Back, Escape and the screen reader's escape call this. */
  onClose: () => void;
  /** Takes the place of `onClose` for a notification or a link. Resolves to whether it closed. */
  onInterrupt?: () => Promise<boolean>;
  /** Closing it would lose something. */
  unsaved?: boolean;
  children: ReactNode;
}

export interface LevelState {
  covered: boolean;
  /** False for the app itself. */
  isLayer: boolean;
}

/** From the lowest to the one on top. */
export const openLayers = observable<(LayerProps & { id: string })[]>([]);

/** The contexts that a layer takes along from its opener to the host. */
export const CarriedContexts = createContext<readonly Context<unknown>[]>([]);

/** Whether a layer lies over this part of the app. */
export const CoveredContext = createContext(false);

/** Clears the way for a notification or a link. Resolves to false if the owner would rather stay. */
export async function closeLayers(): Promise<boolean> {
  for (const { onClose, onInterrupt } of [...openLayers.get()].reverse()) {
    if (!onInterrupt) onClose();
    else if (!(await onInterrupt())) return false;
  }
  return true;
}
