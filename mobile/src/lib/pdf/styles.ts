import { type Color, PageSizes, rgb } from '@cantoo/pdf-lib';

/** All lengths are in points. */
export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
export const MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - MARGIN - 4;

export const COLORS = {
  text: rgb(0.05, 0.11, 0.18),
  muted: rgb(0.34, 0.4, 0.5),
  accent: rgb(0.04, 0.15, 0.28),
  rule: rgb(0.85, 0.88, 0.92),
  tint: rgb(0.94, 0.96, 0.98),
};

export type TypefaceName =
  'regular' | 'bold' | 'regularTabular' | 'boldTabular';

export interface TextStyle {
  typeface: TypefaceName;
  fontSize: number;
  lineHeight: number;
  color: Color;
}

function createTextStyle(
  typeface: TypefaceName,
  fontSize: number,
  lineHeight: number,
  color = COLORS.text,
): TextStyle {
  return { typeface, fontSize, lineHeight, color };
}

export const TEXT_STYLES = {
  title: createTextStyle('bold', 20, 25, COLORS.accent),
  subject: createTextStyle('regular', 12, 17),
  keyFigure: createTextStyle('bold', 14, 18, COLORS.accent),
  heading: createTextStyle('bold', 11, 16, COLORS.accent),
  columnTitle: createTextStyle('bold', 7.5, 10.5, COLORS.muted),
  body: createTextStyle('regular', 8.5, 10.5),
  bodyStrong: createTextStyle('bold', 8.5, 10.5),
  number: createTextStyle('regularTabular', 8.5, 10.5),
  numberStrong: createTextStyle('boldTabular', 8.5, 10.5),
  caption: createTextStyle('regular', 8, 12, COLORS.muted),
};
