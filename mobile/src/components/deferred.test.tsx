import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { Deferred } from './deferred';

function MountReporter({ name, onMount }) {
  useLayoutEffect(() => void onMount(name), [name, onMount]);
  return null;
}

test('its children mount after the rest of the screen', () => {
  const onMount = jest.fn();
  render(
    <>
      <Deferred>
        <MountReporter name="deferred" onMount={onMount} />
      </Deferred>
      <MountReporter name="immediate" onMount={onMount} />
    </>,
  );

  expect(onMount.mock.calls.flat()).toEqual(['immediate', 'deferred']);
});
