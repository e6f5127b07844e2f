import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { LockScreen } from './lock-screen';

test('Android’s back button leaves the app instead of closing a covered screen', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  render(<LockScreen />);
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalled();
});
