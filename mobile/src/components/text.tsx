import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import {
  type ColorName,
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

/** Text that is already large grows less, as it does in the system's own apps. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > 20 ? 1.3 : 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
});
