import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SelectRow } from './select-field';

const OPTIONS = [
  { value: null, label: 'No' },
  { value: 15, label: 'The 15th' },
];

test('on iOS, a press opens the wheel, which reports the value in its own type', () => {
  const onChange = jest.fn();
  render(
    <SelectRow
      label="Pay day"
      options={OPTIONS}
      value={null}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByText('Pay day'));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '1');

  expect(onChange).toHaveBeenCalledWith(15);
});
