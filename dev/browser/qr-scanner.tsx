import { Card, TextInput } from '@ebbwise/mobile/src/components';
import type { QrScanner } from '@ebbwise/mobile/src/ports';
import { spacing } from '@ebbwise/mobile/src/theme';
import { StyleSheet } from 'react-native';

/** Stands in for the camera, whose web version loads its decoder from a third party. */
export const pastingQrScanner: QrScanner = {
  requestPermission: () => Promise.resolve(true),
  Viewfinder: ({ onScan }) => (
    <Card style={styles.card}>
      <TextInput
        aria-label="Scanned text"
        placeholder="No camera here: paste the key to scan it"
        onChangeText={onScan}
      />
    </Card>
  ),
};

const styles = StyleSheet.create({
  card: { marginVertical: 'auto', marginHorizontal: spacing.gap },
});
