import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, interceptAndroidBack, Text, Wordmark } from '../../components';
import { MAX_OVERLAY_WIDTH, spacing, useColors } from '../../theme';

/** Covers its parent in the colors of the splash screen, which precedes it at launch. */
export function LockScreen({ children }: PropsWithChildren) {
  useEffect(() => interceptAndroidBack(() => BackHandler.exitApp()), []);

  return (
    <SafeAreaView
      style={[
        StyleSheet.absoluteFill,
        styles.screen,
        { backgroundColor: useColors().hero },
      ]}
    >
      <StatusBar style="light" />
      <Wordmark style={styles.wordmark} />
      {children}
    </SafeAreaView>
  );
}

/** Calls `onUnlock` when it mounts, and again on request. */
export function UnlockPrompt({ onUnlock }: { onUnlock: () => Promise<void> }) {
  useEffect(() => void onUnlock(), [onUnlock]);
  return (
    <View style={styles.prompt}>
      <Text variant="heading" color="onHero" align="center" role="heading">
        Ebbwise is locked
      </Text>
      <Text color="onHeroMuted" align="center">
        Use your face, fingerprint or passcode.
      </Text>
      <Button
        label="Unlock"
        icon={Lock}
        variant="onHero"
        onPress={onUnlock}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center' },
  wordmark: { flex: 1 },
  prompt: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    padding: spacing.margin,
    gap: 4,
  },
  button: { marginTop: 16 },
});
