import { formatAmountInput, signedAmountInputSchema } from '@ebbwise/core';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { typography } from '../../theme';
import { fitFontSize } from '../figure';
import { Text } from '../text';
import { useMoney } from '../use-money';
import { DecimalInput } from './decimal-input';
import { FieldError, FieldRow } from './field-row';
import { type FieldProps, useField } from './use-field';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string
> {
  /** Shows the field large and centered, as a form's main figure, instead of as a row. */
  isLead?: boolean;
  prefix?: string;
  suffix?: string;
  placeholder?: string;
  hint?: string;
  autoFocus?: boolean;
}

export function NumberField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
) {
  const {
    label,
    hint,
    isLead,
    prefix = '',
    suffix = '',
    placeholder = '0',
    autoFocus,
  } = props;
  const { value, error, setValue, registerInput } = useField(props);
  const hasUnit = value !== '' || /\d/.test(placeholder);
  // Regrouping the digits shows the user how their text was read.
  const normalizeText = () => {
    const { data: hundredths } = signedAmountInputSchema.safeParse(value);
    if (hundredths !== undefined) setValue(formatAmountInput(hundredths));
  };
  const inputProps = {
    onBlur: prefix ? normalizeText : undefined,
    ref: registerInput,
    'aria-label': label,
    value,
    onChangeText: setValue,
    placeholder,
    autoFocus,
    ...(hasUnit && { prefix, suffix }),
  };

  if (!isLead) {
    return (
      <FieldRow label={label} hint={hint} error={error}>
        <DecimalInput
          variant={value ? 'bodyStrong' : 'body'}
          style={styles.rowInput}
          {...inputProps}
        />
      </FieldRow>
    );
  }

  const fontSize = fitFontSize(
    prefix + (value || placeholder) + suffix,
    typography.lead.lineHeight,
    8,
  );
  return (
    <View style={styles.lead}>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
      <DecimalInput
        variant="lead"
        fontSize={fontSize}
        style={styles.leadInput}
        {...inputProps}
      />
      <FieldError align="center">{error}</FieldError>
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="muted" align="center">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function AmountField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
) {
  return <NumberField prefix={useMoney().symbol} {...props} />;
}

const styles = StyleSheet.create({
  rowInput: { flex: 1, justifyContent: 'flex-end' },
  lead: { paddingTop: 18, paddingBottom: 10 },
  leadInput: { justifyContent: 'center', marginTop: -4 },
});
