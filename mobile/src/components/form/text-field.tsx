import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from '../text-input';
import { FieldRow, useValueAlignment } from './field-row';
import { type FieldProps, useField } from './use-field';

const LINE_BREAKS = /[\r\n]+/g;

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values, string>,
    Pick<
      TextInputProps,
      'placeholder' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect'
    > {
  hint?: string;
}

/** A text without line breaks. A long value or placeholder wraps, and the row grows with it. */
export function TextField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
) {
  const { control, name, onValueChange, label, hint, ...inputProps } = props;
  const { value, error, setValue, registerInput } = useField(props);
  const textAlign = useValueAlignment();
  return (
    <FieldRow label={label} hint={hint} error={error}>
      <TextInput
        ref={registerInput}
        aria-label={label}
        variant={value ? 'bodyStrong' : 'body'}
        value={value}
        onChangeText={(text) => setValue(text.replace(LINE_BREAKS, ' '))}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={[styles.input, { textAlign }]}
        {...inputProps}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingTop: 15,
    paddingBottom: 15,
  },
});
