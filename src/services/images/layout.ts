import { fitWithin } from './fit';
import type { ImageBound, Size } from './types';

export interface Area extends Size {
  originX: number;
  originY: number;
}

/** A picture to make: its size, and where each part of the original goes. */
export interface ImageLayout extends Size {
  parts: { from: Area; to: Area }[];
}

/** Of a strip's width. About two lines of a till roll, so a line that is cut is whole in one part. */
const OVERLAP = 0.1;
/** Another cut must enlarge the print this much to be worth it. */
const LEAST_GAIN = 1.15;
const MOST_PARTS = 8;

const whole = ({ width, height }: Size): Area => ({ originX: 0, originY: 0, width, height });

const turned = ({ originX, originY, width, height }: Area): Area => ({
  originX: originY,
  originY: originX,
  width: height,
  height: width,
});

function inColumns({ width, height }: Size, longEdge: number): ImageLayout['parts'] {
  const lengthOf = (parts: number): number =>
    Math.ceil((height + (parts - 1) * width * OVERLAP) / parts);
  const scaleOf = (parts: number): number =>
    Math.min(1, longEdge / Math.max(parts * width, lengthOf(parts)));
  let count = 1;
  for (let more = 2; more <= MOST_PARTS; more += 1) {
    if (scaleOf(more) >= scaleOf(count) * LEAST_GAIN) count = more;
  }
  const length = lengthOf(count);
  const scaled = (edge: number): number => Math.max(1, Math.floor(edge * scaleOf(count)));
  const column = { width: scaled(width), height: scaled(length) };
  const stride = (height - length) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, at) => ({
    from: { originX: 0, originY: Math.round(at * stride), width, height: length },
    to: { originX: at * column.width, originY: 0, ...column },
  }));
}

function inParts(image: Size, longEdge: number): ImageLayout['parts'] {
  if (image.height >= image.width) return inColumns(image, longEdge);
  const columns = inColumns(turned(whole(image)), longEdge);
  return columns.map(({ from, to }) => ({ from: turned(from), to: turned(to) }));
}

export function layOut(image: Size, { longEdge, cutsStrips }: ImageBound): ImageLayout {
  const parts = cutsStrips ? inParts(image, longEdge) : [];
  const last = parts.at(-1)?.to;
  if (last && parts.length > 1) {
    return { width: last.originX + last.width, height: last.originY + last.height, parts };
  }
  const size = fitWithin(image, longEdge);
  return { ...size, parts: [{ from: whole(image), to: whole(size) }] };
}
