import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SelectRow } from './select-field';

const OPTIONS = [
  { value: null, label: 'No' },
  { value: 15, label: 'The 15th' },
];

function renderRow(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <SelectRow
      label="Pay day"
      options={OPTIONS}
      value={null}
      onChange={onChange}
    />,
  );
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test('on iOS, the wheel appears in a sheet after a press', () => {
  renderRow('ios');
  expect(screen.queryByText('Done')).toBeNull();

  fireEvent.press(screen.getByText('Pay day'));
  expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('on Android, the picker over the row reports the typed value', () => {
  const onChange = renderRow('android');
  fireEvent(screen.getByLabelText('Pay day'), 'valueChange', '1');

  expect(onChange).toHaveBeenCalledWith(15);
});
