import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard, Platform } from 'react-native';

import { DecimalInput } from './decimal-input';

function renderInput(value) {
  const ref = createRef();
  render(<DecimalInput ref={ref} value={value} placeholder="0" prefix="$" />);
  return ref.current;
}

beforeEach(() => jest.clearAllMocks());

test('selects its text on focus, so that typing replaces it', () => {
  const input = renderInput('85.50');

  fireEvent(screen.getByPlaceholderText('0'), 'focus');

  expect(input.setSelection).toHaveBeenCalledWith(0, 5);
});

describe('on Android', () => {
  beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('leaves selectTextOnFocus off, which would select the first typed digit', () => {
    renderInput('');

    expect(screen.getByPlaceholderText('0')).toHaveProp(
      'selectTextOnFocus',
      false,
    );
  });

  test('a press refocuses the input once the keyboard has been hidden', () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(false);
    const input = renderInput('85');

    fireEvent.press(screen.getByText('$'));

    expect(input.blur.mock.invocationCallOrder[0]).toBeLessThan(
      input.focus.mock.invocationCallOrder[0],
    );
  });
});
