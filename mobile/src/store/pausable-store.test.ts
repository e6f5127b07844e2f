import { configureStore } from '@reduxjs/toolkit';

import { createPausableStore } from './pausable-store';
import { dateRead, todaySlice } from './today-slice';

function dispatchWhilePaused() {
  const store = configureStore({
    reducer: todaySlice.reducer,
    preloadedState: '2027-01-01',
  });
  const pausable = createPausableStore(store);
  pausable.pause();
  pausable.dispatch(dateRead('2027-01-02'));
  return pausable;
}

test('a paused store keeps its state', () => {
  expect(dispatchWhilePaused().getState()).toBe('2027-01-01');
});

test('resuming notifies subscribers of the current state', () => {
  const pausable = dispatchWhilePaused();
  const observedStates = [];
  pausable.subscribe(() => observedStates.push(pausable.getState()));
  pausable.resume();

  expect(observedStates).toEqual(['2027-01-02']);
});
