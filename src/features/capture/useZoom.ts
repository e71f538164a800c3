import { useRef, useState } from 'react';
import {
  Platform,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewProps,
} from 'react-native';

import type { Size } from '@/services/images/types';
import { isDoubleTap, type Tap } from '@/ui/useSingleTap';

import { FITTED, movePose, toggleZoom, type Point, type Pose } from './zoom';

const TAP_SLOP = 10;
const SWIPE_DISTANCE = 60;
const KEY_STEP = 60;
const ARROWS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -KEY_STEP, y: 0 },
  ArrowRight: { x: KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: -KEY_STEP },
  ArrowDown: { x: 0, y: KEY_STEP },
};
const MIDDLE: Point = { x: 0, y: 0 };

/** The point between the fingers, and their distance, which is 0 for one finger. */
interface Grip extends Point {
  spread: number;
}

interface Gesture {
  kind: 'tap' | 'swipe' | 'zoom';
  start: Point;
  grip: Grip;
}

interface Zoom {
  pose: Pose;
  toggle: () => void;
  onPictureSize: (size: Size) => void;
  /** For the view around the picture, whose parent must fill the window. */
  frameProps: ViewProps;
}

/** Pinch, drag, double tap and swipe on the picture at `path`. */
export function useZoom(path: string, onSwipe?: (step: 1 | -1) => void): Zoom {
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 1, height: 1 });
  const [picture, onPictureSize] = useState<Size>({ width: 1, height: 1 });
  const [pose, setPose] = useState(FITTED);
  const [posedPath, setPosedPath] = useState(path);
  const underWay = useRef<Gesture>(null);
  const lastTap = useRef<Tap>(null);
  const framing = { frame, picture };
  if (posedPath !== path) {
    setPosedPath(path);
    setPose(FITTED);
  }

  function gripOf(touch: NativeTouchEvent): Grip {
    const [first = touch, second = first] = touch.touches;
    return {
      x: (first.pageX + second.pageX - frame.width) / 2 - frame.x,
      y: (first.pageY + second.pageY - frame.height) / 2 - frame.y,
      spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    };
  }

  function begin({ nativeEvent }: GestureResponderEvent): void {
    const grip = gripOf(nativeEvent);
    underWay.current = { kind: 'tap', start: grip, grip };
  }

  function changeFingers({ nativeEvent }: GestureResponderEvent): void {
    const gesture = underWay.current;
    if (!gesture || nativeEvent.touches.length === 0) return;
    gesture.grip = gripOf(nativeEvent);
    if (nativeEvent.touches.length > 1) gesture.kind = 'zoom';
  }

  function move({ nativeEvent }: GestureResponderEvent): void {
    const gesture = underWay.current;
    if (!gesture) return;
    const { start, grip: from } = gesture;
    const to = (gesture.grip = gripOf(nativeEvent));
    if (gesture.kind === 'tap' && Math.hypot(to.x - start.x, to.y - start.y) > TAP_SLOP)
      gesture.kind = pose.scale === 1 && onSwipe ? 'swipe' : 'zoom';

    const factor = from.spread && to.spread ? to.spread / from.spread : 1;
    if (gesture.kind === 'swipe') setPose({ ...FITTED, x: to.x - start.x });
    if (gesture.kind === 'zoom') setPose((now) => movePose(now, { from, to, factor }, framing));
  }

  function settle(): void {
    underWay.current = null;
    setPose((now) => (now.scale > 1 ? now : FITTED));
  }

  const toggleAt = (spot: Point): void => setPose((now) => toggleZoom(now, spot, framing));

  function release({ nativeEvent }: GestureResponderEvent): void {
    if (!underWay.current) return;
    const { kind, start, grip } = underWay.current;
    settle();
    const tap = kind === 'tap' ? { ...grip, at: nativeEvent.timestamp } : null;
    const doubled = tap && lastTap.current && isDoubleTap(lastTap.current, tap);
    lastTap.current = doubled ? null : tap;
    if (doubled) toggleAt(tap);

    const across = grip.x - start.x;
    if (kind === 'swipe' && Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(grip.y - start.y)))
      onSwipe?.(across < 0 ? 1 : -1);
  }

  function scrollBy(from?: Point): void {
    if (from) setPose((now) => movePose(now, { from, to: MIDDLE }, framing));
  }
  const wheelAndKeys = Platform.OS === 'web' &&
    pose.scale > 1 && {
      tabIndex: 0 as const,
      onWheel: ({ deltaX, deltaY }: WheelEvent) => scrollBy({ x: deltaX, y: deltaY }),
      onKeyDown: ({ key }: KeyboardEvent) => scrollBy(ARROWS[key]),
    };

  return {
    pose,
    toggle: () => toggleAt(MIDDLE),
    onPictureSize,
    frameProps: {
      ...wheelAndKeys,
      onLayout: ({ nativeEvent }) => setFrame(nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderGrant: begin,
      onResponderStart: changeFingers,
      onResponderEnd: changeFingers,
      onResponderMove: move,
      onResponderRelease: release,
      onResponderTerminate: settle,
    },
  };
}
