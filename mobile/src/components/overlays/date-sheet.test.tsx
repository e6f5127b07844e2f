import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateSheet } from './date-sheet';

const PROPS = {
  title: 'Date',
  value: '2027-12-20',
  today: '2027-12-20',
  onClose: () => {},
};

test('selects a day of the next year', () => {
  const onSelect = jest.fn();
  render(<DateSheet {...PROPS} onSelect={onSelect} />);
  fireEvent.press(screen.getByLabelText('Next month'));
  fireEvent.press(screen.getByLabelText('January 31, 2028'));

  expect(onSelect).toHaveBeenCalledWith('2028-01-31');
});

test('disables the days after maxDate', () => {
  render(<DateSheet {...PROPS} maxDate="2027-12-21" onSelect={jest.fn()} />);

  expect(screen.getByLabelText('December 21, 2027')).toBeEnabled();
  expect(screen.getByLabelText('December 22, 2027')).toBeDisabled();
});
