import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** On the web, takes a covered screen out of painting and keyboard focus. Phones do that natively. */
export function HideWhenCovered({ children }: PropsWithChildren) {
  return (
    <View style={[styles.screen, !useIsFocused() && styles.covered]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: Platform.select<object>({
    web: { visibility: 'hidden' },
    default: {},
  }),
});
