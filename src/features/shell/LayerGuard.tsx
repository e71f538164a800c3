import { useUnloadGuard } from '@/hooks/useUnloadGuard';
import { openLayers } from '@/ui/layers/stack';

/** Has a browser's Back close the top layer, as Android's does, and a reload ask about typing. */
export function LayerGuard(): null {
  const layers = openLayers.useValue();
  const hasUnsaved = layers.some(({ unsaved }) => unsaved);
  useUnloadGuard(hasUnsaved, layers.length > 0);
  return null;
}
