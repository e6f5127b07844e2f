import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useServices } from '../../store';
import { useColors } from '../../theme';

export function StackLayout({ children }: PropsWithChildren) {
  const { presentation, ScreenContainer } = useServices().screenHost;
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation, contentStyle }}
      screenLayout={(screen) => (
        <ScreenContainer>{screen.children}</ScreenContainer>
      )}
    >
      {children}
    </Stack>
  );
}
