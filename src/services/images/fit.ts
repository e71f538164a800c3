import type { Size } from './types';

export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The sizes to shrink through. A step of more than half skips pixels, which breaks up small print. */
export function shrinkSteps(from: Size, to: Size): Size[] {
  if (to.width === from.width && to.height === from.height) return [];
  const steps = [to];
  for (let times = 2; to.width * times < from.width; times *= 2) {
    steps.unshift({ width: to.width * times, height: to.height * times });
  }
  return steps;
}
