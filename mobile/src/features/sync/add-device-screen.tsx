import { StyleSheet } from 'react-native';

import { HeroCard, Screen, Section, Text } from '../../components';
import { formatRecoveryKey } from '../../lib/sync';
import { spacing } from '../../theme';
import { QrCode } from './qr-code';
import { RecoveryKeyLoader } from './recovery-key-loader';
import { SecretCard } from './secret-card';
import { SyncBanner } from './sync-banner';

export function AddDeviceScreen() {
  return (
    <Screen title="Add a device">
      <SyncBanner />
      <RecoveryKeyLoader>
        {(recoveryKey) => (
          <>
            <HeroCard style={styles.card}>
              <QrCode text={recoveryKey} label="QR code of your recovery key" />
              <Text color="onHero" align="center">
                On the new device, tap “Join your other device” on the first
                screen or in Settings. Then scan this code.
              </Text>
            </HeroCard>
            <Section title="Or type this key">
              <SecretCard secret={formatRecoveryKey(recoveryKey)} />
            </Section>
          </>
        )}
      </RecoveryKeyLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 24, gap: spacing.cardPadding },
});
