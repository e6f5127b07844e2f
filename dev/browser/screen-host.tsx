import type { ScreenHost } from '@ebbwise/mobile/src/ports';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';

/** Takes a covered screen out of painting and keyboard focus, as a phone does. */
function ScreenContainer({ children }: PropsWithChildren) {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
        visibility,
      }}
    >
      {children}
    </div>
  );
}

export const browserScreenHost: ScreenHost = {
  // Under a web `card`, the covered screen loses its layout. Its FlashList then
  // measures rows as 0 high, and renders every one of them.
  presentation: 'transparentModal',
  ScreenContainer,
};
