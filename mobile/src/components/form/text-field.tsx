import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from '../text-input';
import { FieldRow } from './field-row';
import { type FieldProps, useField } from './use-field';

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values, string>,
    Pick<
      TextInputProps,
      'placeholder' | 'autoFocus' | 'autoCapitalize' | 'autoCorrect'
    > {
  hint?: string;
}

export function TextField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
) {
  const { control, name, onValueChange, label, hint, ...inputProps } = props;
  const { value, error, setValue, registerInput } = useField(props);
  return (
    <FieldRow label={label} hint={hint} error={error}>
      <TextInput
        ref={registerInput}
        aria-label={label}
        variant={value ? 'bodyStrong' : 'body'}
        value={value}
        onChangeText={setValue}
        enterKeyHint="done"
        style={styles.input}
        {...inputProps}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 50, textAlign: 'right' },
});
