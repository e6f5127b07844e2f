import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner, FieldError, LinkButton } from '../../components';
import { type RecoveryKey, recoveryKeyInputSchema } from '../../lib/sync';
import { useServices } from '../../store';
import { radius, useColors } from '../../theme';

interface KeyScannerProps {
  onScan: (recoveryKey: RecoveryKey) => void;
}

export function KeyScanner({ onScan }: KeyScannerProps) {
  const colors = useColors();
  const { qrScanner } = useServices();
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);
  const [error, setError] = useState<string>();

  useEffect(() => {
    qrScanner
      .requestPermission()
      .then(setIsPermitted, () => setIsPermitted(false));
  }, [qrScanner]);

  const readCode = (text: string) => {
    const { data: recoveryKey } = recoveryKeyInputSchema.safeParse(text);
    if (recoveryKey) onScan(recoveryKey);
    else
      setError('That isn’t an Ebbwise code. Scan the one under Add a device.');
  };

  return (
    <>
      {isPermitted === false ? (
        <Banner
          tone="caution"
          icon={CameraOff}
          title="Ebbwise can’t use the camera"
          message="Allow it in your phone’s settings, or type the key instead."
          actions={
            <LinkButton
              label="Open settings"
              onPress={() => Linking.openSettings()}
            />
          }
        />
      ) : (
        <View style={[styles.viewfinder, { backgroundColor: colors.hero }]}>
          {isPermitted && <qrScanner.Viewfinder onScan={readCode} />}
        </View>
      )}
      <FieldError>{error}</FieldError>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    borderRadius: radius.heroCard,
    overflow: 'hidden',
  },
});
