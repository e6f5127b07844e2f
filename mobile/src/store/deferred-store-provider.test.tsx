import { configureStore } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Provider, useSelector } from 'react-redux';

import { DeferredStoreProvider } from './deferred-store-provider';

function countReducer(count = 0, { type }) {
  return type === 'increment' ? count + 1 : count;
}

function Counter({ name, onCommit }) {
  const count = useSelector((state) => state.count);
  useLayoutEffect(() => void onCommit(`${name} ${count}`));
  return null;
}

test('its children show each change, after the rest of the screen', () => {
  const store = configureStore({ reducer: { count: countReducer } });
  const onCommit = jest.fn();
  render(
    <Provider store={store}>
      <DeferredStoreProvider>
        <Counter name="deferred" onCommit={onCommit} />
      </DeferredStoreProvider>
      <Counter name="immediate" onCommit={onCommit} />
    </Provider>,
  );
  onCommit.mockClear();

  act(() => void store.dispatch({ type: 'increment' }));
  act(() => void store.dispatch({ type: 'increment' }));

  expect(onCommit.mock.calls.flat()).toEqual([
    'immediate 1',
    'deferred 1',
    'immediate 2',
    'deferred 2',
  ]);
});
