import {
  Keyboard,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { typography } from '../../theme';
import { Text } from '../text';
import { TextInput, type TextInputProps } from '../text-input';
import { useInputRef } from '../use-input-ref';

const CARET_WIDTH = 3;

/**
 * Android applies `selectTextOnFocus` at the next layout, which here follows
 * the first typed digit. iOS ignores it under `autoFocus`.
 */
const SUPPORTS_SELECT_ON_FOCUS = Platform.OS === 'web';

interface DecimalInputProps extends Omit<TextInputProps, 'style'> {
  value: string;
  placeholder: string;
  prefix?: string;
  suffix?: string;
  fontSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A number input that is as wide as its text, so that its unit sits beside the digits. */
export function DecimalInput({
  ref,
  prefix,
  suffix,
  variant = 'bodyStrong',
  fontSize = typography[variant].fontSize,
  style,
  ...inputProps
}: DecimalInputProps) {
  const inputRef = useInputRef(ref);
  const { value, placeholder } = inputProps;
  const baseFont = typography[variant];
  const font = {
    fontSize,
    letterSpacing: (baseFont.letterSpacing * fontSize) / baseFont.fontSize,
  };
  const unitProps = {
    variant,
    color: value ? 'text' : 'muted',
    style: font,
  } as const;

  const focusInput = () => {
    // Android's back button hides the keyboard but keeps the focus, so `focus` would do nothing.
    if (Platform.OS === 'android' && !Keyboard.isVisible())
      inputRef.current?.blur();
    inputRef.current?.focus();
  };
  const selectText = () => inputRef.current?.setSelection(0, value.length);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[styles.row, style]}
    >
      <Text {...unitProps}>{prefix}</Text>
      <View style={styles.inputFrame}>
        <Text
          aria-hidden
          variant={variant}
          numberOfLines={1}
          style={[styles.sizer, font]}
        >
          {value || placeholder}
        </Text>
        <TextInput
          ref={inputRef}
          variant={variant}
          inputMode="decimal"
          selectTextOnFocus={SUPPORTS_SELECT_ON_FOCUS}
          onFocus={SUPPORTS_SELECT_ON_FOCUS ? undefined : selectText}
          style={[StyleSheet.absoluteFill, styles.input, font]}
          {...inputProps}
        />
      </View>
      <Text {...unitProps}>{suffix}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  inputFrame: { flexShrink: 1, marginRight: -CARET_WIDTH },
  sizer: { opacity: 0, paddingRight: CARET_WIDTH, paddingVertical: 12 },
  input: { width: '100%' },
});
