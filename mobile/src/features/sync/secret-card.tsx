import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Card, Text } from '../../components';
import { createFontMetrics, spacing } from '../../theme';

/** Shows a key for the user to copy or write down. */
export function SecretCard({ secret }: { secret: string }) {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Card style={styles.card}>
      <Text selectable align="center" style={styles.secret} testID="secret">
        {secret}
      </Text>
      <Button
        variant="secondary"
        label={isCopied ? 'Copied' : 'Copy key'}
        icon={isCopied ? Check : Copy}
        onPress={async () => setIsCopied(await setStringAsync(secret))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardPadding },
  secret: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 280,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    ...createFontMetrics(17, 28),
  },
});
