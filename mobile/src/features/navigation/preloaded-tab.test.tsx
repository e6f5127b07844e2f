import { act, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Text } from 'react-native';

import { PreloadedTab, TabPreloader } from './preloaded-tab';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const PRELOAD_ORDER = ['second', 'first'];

function Tabs() {
  return (
    <TabPreloader tabNames={PRELOAD_ORDER}>
      {['first', 'second'].map((name) => (
        <PreloadedTab key={name} name={name}>
          <Text>{name}</Text>
        </PreloadedTab>
      ))}
    </TabPreloader>
  );
}

const listMountedTabs = () =>
  screen.queryAllByText(/./).map(({ props }) => props.children);
const runNextTimer = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(false);
});

test('hidden tabs mount one at a time, in the given order', () => {
  render(<Tabs />);
  expect(listMountedTabs()).toEqual([]);

  runNextTimer();
  expect(listMountedTabs()).toEqual(['second']);

  runNextTimer();
  expect(listMountedTabs()).toEqual(['first', 'second']);
});

test('a tab that was focused before its preload stays mounted once hidden', () => {
  useIsFocused.mockReturnValue(true);
  render(<Tabs />);

  useIsFocused.mockReturnValue(false);
  screen.rerender(<Tabs />);

  expect(listMountedTabs()).toEqual(['first', 'second']);
});
