import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  Button,
  EmptyState,
  FieldError,
  type PressHandler,
  Screen,
} from '../../components';
import { StorageFormatError } from '../../lib/storage';
import type { LoadFailure } from './use-store-loader';

const MESSAGES = {
  unreadable:
    'Ebbwise couldn’t read this phone’s storage. Nothing has been changed. Try again, or restart the phone.',
  damaged:
    'Part of what was saved on this phone is damaged. Ebbwise can set that part aside and open the rest. If you sync, what’s missing comes back by itself.',
  newerVersion:
    'It was saved by a newer version of Ebbwise. Update the app to open it.',
};

export function StorageErrorScreen({
  failure: { error, isRepeated },
  isRetrying,
  onRetry,
  onRecover,
}: {
  failure: LoadFailure;
  isRetrying: boolean;
  onRetry: PressHandler;
  onRecover: PressHandler;
}) {
  const reason =
    error instanceof StorageFormatError ? error.reason : 'unreadable';
  const isRecoverable = reason === 'damaged';
  return (
    <SafeAreaProvider>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Your data didn’t open"
          message={MESSAGES[reason]}
        >
          {isRecoverable && (
            <Button
              label="Open the rest"
              disabled={isRetrying}
              onPress={onRecover}
            />
          )}
          <Button
            label="Retry"
            variant={isRecoverable ? 'secondary' : 'primary'}
            disabled={isRetrying}
            onPress={onRetry}
          />
          {isRepeated && (
            <FieldError align="center">
              {isRecoverable
                ? 'It still didn’t open. Check that your phone has free space.'
                : 'It still didn’t open.'}
            </FieldError>
          )}
        </EmptyState>
      </Screen>
    </SafeAreaProvider>
  );
}
