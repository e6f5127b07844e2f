import { type Ref, useEffect } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
  StyleSheet,
} from 'react-native';

import { type TextVariant, typography, useColors } from '../theme';
import { getMaxFontScale } from './text';
import { useInputRef } from './use-input-ref';

/** Android opens no keyboard for a sheet's input until the sheet's window has focus. */
const ANDROID_FOCUS_DELAY_MS = 150;

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  ref,
  variant = 'body',
  autoFocus,
  style,
  ...props
}: TextInputProps) {
  const inputRef = useInputRef(ref);
  const delaysFocus = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!delaysFocus) return;
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      ANDROID_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [delaysFocus, inputRef]);

  const colors = useColors();
  // A line height misaligns single-line inputs on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      ref={inputRef}
      autoFocus={autoFocus && !delaysFocus}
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
