import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { TextInput } from './text-input';

test('on Android, autoFocus waits until a new sheet’s window can open the keyboard', () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  const ref = createRef();
  render(<TextInput ref={ref} aria-label="Amount" autoFocus />);
  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', false);

  jest.runOnlyPendingTimers();

  expect(ref.current.focus).toHaveBeenCalledTimes(1);
});
