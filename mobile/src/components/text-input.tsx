import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { type TextVariant, typography, useColors } from '../theme';
import { getMaxFontScale } from './text';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  variant = 'body',
  style,
  ...props
}: TextInputProps) {
  const colors = useColors();
  // A line height misaligns single-line inputs on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.muted}
      cursorColor={colors.action}
      style={[styles.input, font, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The caret shows focus.
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
