import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onPress` instead of navigating. Returns an effect's cleanup. */
export function interceptAndroidBack(onPress: () => void) {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
