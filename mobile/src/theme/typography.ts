import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Platform } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/**
 * iOS drops a text's last line if rounding leaves its frame a fraction short of
 * its lines (facebook/react-native#53450). This is too small to move a pixel.
 */
const LINE_HEIGHT_TOLERANCE = Platform.OS === 'ios' ? 0.01 : 0;

export function createFontMetrics(fontSize: number, lineHeight: number) {
  return { fontSize, lineHeight: lineHeight - LINE_HEIGHT_TOLERANCE };
}

function createTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily,
    letterSpacing,
    ...createFontMetrics(fontSize, lineHeight),
  };
}

export const typography = {
  lead: createTextStyle('Inter_800ExtraBold', 42, 50, -1.2),
  title: createTextStyle('Inter_800ExtraBold', 28, 34, -0.7),
  figure: createTextStyle('Inter_800ExtraBold', 22, 28, -0.4),
  heading: createTextStyle('Inter_700Bold', 16, 22),
  body: createTextStyle('Inter_400Regular', 15, 21),
  bodyStrong: createTextStyle('Inter_600SemiBold', 15, 21),
  caption: createTextStyle('Inter_400Regular', 13, 18),
  captionStrong: createTextStyle('Inter_600SemiBold', 13, 18),
  badge: createTextStyle('Inter_700Bold', 12, 16, -0.2),
  small: createTextStyle('Inter_400Regular', 11, 14),
  smallStrong: createTextStyle('Inter_600SemiBold', 11, 14),
};

export type TextVariant = keyof typeof typography;
