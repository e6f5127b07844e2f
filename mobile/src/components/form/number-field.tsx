import { formatAmountInput, signedAmountInputSchema } from '@ebbwise/core';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  MAX_OVERLAY_WIDTH,
  spacing,
  typography,
  useWidthClass,
} from '../../theme';
import { fitFontSize } from '../figure';
import { getMaxFontScale, Text } from '../text';
import { useMoney } from '../use-money';
import { DecimalInput } from './decimal-input';
import { FieldError, FieldRow } from './field-row';
import { type FieldProps, useField } from './use-field';

const LEAD_FONT_SIZE = typography.lead.lineHeight;
/** The widest digit of the lead font is 0.7 em. */
const LEAD_DIGIT_WIDTH = 0.7 * LEAD_FONT_SIZE;
/** The digits that fit in a row of the narrowest phone, at the largest text size. */
const MAX_STACKED_LENGTH = 12;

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

/** Returns the font size at which `text` fits between the screen's margins. An input cannot shrink its own text. */
function useLeadFontSize(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = Math.min(width, MAX_OVERLAY_WIDTH) - 2 * spacing.margin;
  const digitWidth =
    LEAD_DIGIT_WIDTH * Math.min(fontScale, getMaxFontScale('lead'));
  return fitFontSize(text, LEAD_FONT_SIZE, lineWidth / digitWidth);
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
  const isStacked = useWidthClass() === 'stacked';
  const displayText = prefix + (value || placeholder) + suffix;
  const leadFontSize = useLeadFontSize(displayText);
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
          fontSize={
            isStacked
              ? fitFontSize(
                  displayText,
                  typography.body.fontSize,
                  MAX_STACKED_LENGTH,
                )
              : undefined
          }
          style={isStacked ? styles.underLabel : styles.besideLabel}
          {...inputProps}
        />
      </FieldRow>
    );
  }

  return (
    <View style={styles.lead}>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
      <DecimalInput
        variant="lead"
        fontSize={leadFontSize}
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
  underLabel: { flex: 1 },
  // A number cannot wrap, so it keeps its width and the label wraps.
  besideLabel: { flexGrow: 1, maxWidth: '65%', justifyContent: 'flex-end' },
  lead: { paddingTop: 18, paddingBottom: 10 },
  leadInput: { justifyContent: 'center', marginTop: -4 },
});
