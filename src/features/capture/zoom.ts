import type { Size } from '@/services/images/types';

/** Measured from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** Where the picture's middle is, and its scale. At 1 it just fits the frame. */
export interface Pose extends Point {
  scale: number;
}

export interface Framing {
  frame: Size;
  picture: Size;
}

export const FITTED: Pose = { x: 0, y: 0, scale: 1 };
const ZOOM = 3;

const within = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

function fittedSize({ frame, picture }: Framing): Size {
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * fit, height: picture.height * fit };
}

/** Never narrower than the frame, so that a till roll can be read. */
function readingScale(framing: Framing): number {
  return Math.max(ZOOM, framing.frame.width / fittedSize(framing).width);
}

/** Scales by `factor` and brings the spot under `from` to `to`, as far as the edges allow. */
export function movePose(
  pose: Pose,
  { from, to, factor = 1 }: { from: Point; to: Point; factor?: number },
  framing: Framing,
): Pose {
  const scale = within(pose.scale * factor, 1, readingScale(framing) * ZOOM);
  function along(axis: keyof Point, side: keyof Size): number {
    const slack = Math.max(0, fittedSize(framing)[side] * scale - framing.frame[side]) / 2;
    return within(to[axis] - ((from[axis] - pose[axis]) * scale) / pose.scale, -slack, slack);
  }
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}

export function toggleZoom(pose: Pose, spot: Point, framing: Framing): Pose {
  if (pose.scale > 1) return FITTED;
  return movePose(FITTED, { from: spot, to: spot, factor: readingScale(framing) }, framing);
}
