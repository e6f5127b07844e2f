import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button, EmptyState, Screen } from '../../components';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is safe."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
