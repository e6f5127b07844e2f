import { Picker } from '@react-native-picker/picker';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme';
import { Button } from '../button';
import type { Option } from '../options';
import { Sheet } from '../overlays/sheet';
import { Touchable } from '../touchable';
import { FieldRow, PickedValue } from './field-row';
import { type FieldProps, useField } from './use-field';

const NO_SELECTION = '-1';

interface SelectRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  hint?: string;
  error?: string;
  /** `focus` opens the picker. A form calls it on its first invalid field, which the keyboard may cover. */
  ref?: Ref<{ focus: () => void }>;
}

/** A row that opens the platform's picker: a wheel in a sheet on iOS, a dialog elsewhere. */
export function SelectRow<Value>({
  label,
  options,
  value,
  onChange,
  hint,
  error,
  ref,
}: SelectRowProps<Value>) {
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedIndex = options.findIndex((option) => option.value === value);
  const pickerRef = useRef<Picker<string>>(null);

  const openPicker = () => {
    Keyboard.dismiss();
    if (isWheel) setIsWheelOpen(true);
    else pickerRef.current?.focus();
  };
  useImperativeHandle(ref, () => ({ focus: openPicker }));

  const row = (
    <FieldRow label={label} hint={hint} error={error}>
      <PickedValue text={options[selectedIndex]?.label} placeholder="Choose" />
    </FieldRow>
  );
  // Items carry their index, because pickers do not round-trip null or numbers.
  const picker = (
    <Picker
      ref={pickerRef}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(selectedIndex)}
      onValueChange={(index) => {
        const option = options[Number(index)];
        if (option) onChange(option.value);
      }}
      itemStyle={{ color: colors.text }}
      style={!isWheel && [StyleSheet.absoluteFill, styles.overlay]}
    >
      {selectedIndex < 0 && <Picker.Item label="Choose" value={NO_SELECTION} />}
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        {row}
        {picker}
      </View>
    );
  }

  const closeWheel = () => setIsWheelOpen(false);
  return (
    <>
      <Touchable onPress={openPicker}>{row}</Touchable>
      {isWheelOpen && (
        <Sheet
          title={label}
          onClose={closeWheel}
          footer={<Button label="Done" onPress={closeWheel} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}

export function SelectField<Values extends FieldValues, Value>(
  props: FieldProps<Values, Value> &
    Pick<SelectRowProps<Value>, 'options' | 'hint'>,
) {
  const { value, error, setValue, registerInput } = useField(props);
  const { label, options, hint } = props;
  return (
    <SelectRow
      ref={registerInput}
      label={label}
      options={options}
      hint={hint}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: { width: '100%', height: '100%', opacity: 0.001 },
});
