jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's own mock omits this method.
jest.requireActual('react-native').TextInput.prototype.setSelection = jest.fn();
