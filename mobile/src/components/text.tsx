import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import {
  type ColorName,
  type Colors,
  type TextVariant,
  typography,
  useColors,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for figures in columns. */
  isTabular?: boolean;
}

/** Text that is already large grows less, but stays larger than body text. */
const LARGE_TEXT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  lead: 1.3,
  title: 1.4,
  figure: 1.6,
};

export function getMaxFontScale(variant: TextVariant): number {
  return LARGE_TEXT_MAX_SCALES[variant] ?? 2;
}

const getColorStyles = memoize((colors: Colors) =>
  StyleSheet.create(mapValues(colors, (color) => ({ color }))),
);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colorStyles = getColorStyles(useColors());
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles[variant],
        colorStyles[color],
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
