import { act, renderHook, waitFor } from '@testing-library/react-native';

import { MemoryStore } from '../../../../test/support/memory-store';
import { useStoreLoader } from './use-store-loader';

async function mountAndUnmount(services) {
  const { result, unmount } = renderHook(() => useStoreLoader(services));
  await waitFor(() => expect(result.current.result).toHaveProperty('store'));
  unmount();
  return result.current.result.store;
}

test('a remounted app gets the store that is already open', async () => {
  const services = {
    clock: { now: Date.now },
    keyValueStore: new MemoryStore(),
  };

  const firstStore = await mountAndUnmount(services);

  expect(await mountAndUnmount(services)).toBe(firstStore);
});

test('a second tap during a recovery starts no second one', async () => {
  const keyValueStore = new MemoryStore([['ledger:commit:1', '{"cut off']]);
  const services = { clock: { now: Date.now }, keyValueStore };
  const { result } = renderHook(() => useStoreLoader(services));
  await waitFor(() => expect(result.current.result).toHaveProperty('error'));
  const set = jest.spyOn(keyValueStore, 'set');

  await act(async () => {
    result.current.recover();
    result.current.recover();
  });

  expect(set.mock.calls.map(([key]) => key)).toEqual([
    'damaged:ledger:commit:1',
    'ledger:commit:2',
  ]);
});
