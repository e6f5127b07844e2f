import { MAX_OVERLAY_WIDTH } from './metrics';

/** How much text fits on a line. In `stacked`, a label and its value no longer share one. */
export type WidthClass = 'regular' | 'narrow' | 'stacked';

const REGULAR_MIN_WIDTH = 350;
const NARROW_MIN_WIDTH = 280;

/** Doubling the text size has the same effect as halving the window. */
export function getWidthClass(
  windowWidth: number,
  fontScale: number,
): WidthClass {
  const effectiveWidth = Math.min(windowWidth, MAX_OVERLAY_WIDTH) / fontScale;
  if (effectiveWidth >= REGULAR_MIN_WIDTH) return 'regular';
  return effectiveWidth >= NARROW_MIN_WIDTH ? 'narrow' : 'stacked';
}
