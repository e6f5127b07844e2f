import type { FieldValues } from 'react-hook-form';

import { type FieldProps, SwitchRow, useField } from '../../components';

const LABEL = 'I’m overdrawn';
const LEADING_MINUS = /^\s*[-−]/;

/** Toggles the sign of an amount field, because the iOS decimal keypad has no minus key. */
export function OverdrawnField<Values extends FieldValues>(
  props: Omit<FieldProps<Values, string>, 'label'>,
) {
  const { value, setValue } = useField<Values, string>({
    ...props,
    label: LABEL,
  });
  return (
    <SwitchRow
      title={LABEL}
      isOn={LEADING_MINUS.test(value)}
      onChange={(isOverdrawn) =>
        setValue(isOverdrawn ? `-${value}` : value.replace(LEADING_MINUS, ''))
      }
    />
  );
}
