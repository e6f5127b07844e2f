import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { useColors } from '../../theme';
import { HideWhenCovered } from './hide-when-covered';

// Under a web `card`, the covered screen loses its layout. Its FlashList then
// measures rows as 0 high, and renders every one of them.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function StackLayout({ children }: PropsWithChildren) {
  const contentStyle = { backgroundColor: useColors().ground };
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation, contentStyle }}
      screenLayout={(screen) => (
        <HideWhenCovered>{screen.children}</HideWhenCovered>
      )}
    >
      {children}
    </Stack>
  );
}
