import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  Button,
  EmptyState,
  type PressHandler,
  Screen,
} from '../../components';
import { StorageFormatError } from '../../lib/storage';

const MESSAGES = {
  unreadable:
    'Ebbwise couldn’t read this phone’s storage. Nothing has been changed. Try again, or restart the phone.',
  damaged:
    'Part of what was saved on this phone is damaged. Ebbwise can set that part aside and open the rest. If you sync, what’s missing comes back by itself.',
  newerVersion:
    'It was saved by a newer version of Ebbwise. Update the app to open it.',
};

export function StorageErrorScreen({
  error,
  onRetry,
  onRecover,
}: {
  error: unknown;
  onRetry: PressHandler;
  onRecover: PressHandler;
}) {
  const reason =
    error instanceof StorageFormatError ? error.reason : 'unreadable';
  return (
    <SafeAreaProvider>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Your data didn’t open"
          message={MESSAGES[reason]}
        >
          <Button label="Retry" onPress={onRetry} />
          {reason === 'damaged' && (
            <Button
              label="Open the rest"
              variant="secondary"
              onPress={onRecover}
            />
          )}
        </EmptyState>
      </Screen>
    </SafeAreaProvider>
  );
}
