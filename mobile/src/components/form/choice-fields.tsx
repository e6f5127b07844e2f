import type { FieldValues } from 'react-hook-form';

import type { Option } from '../options';
import { SegmentedControl } from '../segmented-control';
import { SwitchRow } from '../switch-row';
import { type FieldProps, useField } from './use-field';

export function SegmentedField<Values extends FieldValues, Value>(
  props: FieldProps<Values, Value> & { options: readonly Option<Value>[] },
) {
  const { value, setValue } = useField(props);
  return (
    <SegmentedControl
      label={props.label}
      options={props.options}
      value={value}
      onChange={setValue}
    />
  );
}

export function SwitchField<Values extends FieldValues>(
  props: FieldProps<Values, boolean> & { hint?: string },
) {
  const { value, setValue } = useField(props);
  return (
    <SwitchRow
      title={props.label}
      subtitle={props.hint}
      isOn={value}
      onChange={setValue}
    />
  );
}
