import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  /** Called after the user changes the value, to update dependent fields. */
  onValueChange?: (value: Value) => void;
}

/** Binds a kit field to its form, with the value typed as the field needs it. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
  onValueChange,
}: FieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value as Value,
    error: fieldState.error?.message,
    registerInput: field.ref,
    setValue: (value: Value) => {
      field.onChange(value);
      onValueChange?.(value);
    },
  };
}
