import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type View, type ViewProps } from 'react-native';

import type { LevelState } from './stack';

export function modalityProps(_level: LevelState): ViewProps {
  return {};
}

/** Takes the screen reader to a layer that has come to the top. */
export function useLevelFocus(frame: RefObject<View | null>, level: LevelState): void {
  const isTopLayer = level.isLayer && !level.covered;
  useEffect(() => {
    if (isTopLayer && frame.current)
      AccessibilityInfo.sendAccessibilityEvent(frame.current, 'focus');
  }, [frame, isTopLayer]);
}

/** Android's Back closes the top layer. The newest listener is asked first, so the router is not. */
export function useLayerKeys(_layers: RefObject<View | null>, closeTop?: () => void): void {
  useEffect(() => {
    if (!closeTop) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      closeTop();
      return true;
    });
    return () => back.remove();
  }, [closeTop]);
}
