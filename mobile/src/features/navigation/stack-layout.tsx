import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useColors } from '../../theme';

export function StackLayout({ children }: PropsWithChildren) {
  const contentStyle = { backgroundColor: useColors().ground };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      {children}
    </Stack>
  );
}
