import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  HeroCard,
  LinkButton,
  LinkRow,
  ListRow,
  RowGroup,
  Screen,
  Text,
  Wordmark,
} from '../../components';
import { useServices } from '../../store';
import { createFontMetrics, spacing, useWidthClass } from '../../theme';
import { WaveIllustration } from './wave-illustration';

export function WelcomeScreen() {
  const hasServer = useServices().backend !== null;
  // In less room, pinned actions would take a third of the screen.
  const hasFooter = useWidthClass() === 'regular';
  const actions = (
    <>
      <Button
        label="Get started"
        onPress={() => router.push('/onboarding/pay')}
      />
      <Text variant="caption" color="muted" align="center">
        Three quick questions. No sign-up, no bank login.
      </Text>
      <LinkRow>
        {hasServer && (
          <LinkButton
            label="Join your other device"
            onPress={() => router.push('/onboarding/join')}
          />
        )}
        <LinkButton
          label="Restore from an export"
          onPress={() => router.push('/onboarding/restore')}
        />
      </LinkRow>
    </>
  );

  return (
    <Screen footer={hasFooter && actions}>
      <HeroCard style={styles.hero}>
        <Wordmark style={styles.wordmark} />
        <View style={styles.pitch}>
          <Text
            variant="lead"
            color="onHero"
            role="heading"
            style={styles.headline}
          >
            Know what’s really yours to spend.
          </Text>
          <Text color="onHeroMuted">Made for income that comes in waves.</Text>
        </View>
        <WaveIllustration />
      </HeroCard>
      {!hasFooter && actions}
      <RowGroup>
        <ListRow
          icon={Wallet}
          tone="good"
          title="See what’s left"
          subtitle="Each pay period, after bills and tax"
        />
        <ListRow
          icon={TriangleAlert}
          tone="caution"
          title="Hear before it gets tight"
          subtitle="Up to two weeks ahead, with a way out"
        />
        <ListRow
          icon={Landmark}
          tone="tax"
          title="Be ready for quarterly tax"
          subtitle="Set aside as you earn, reminded in time"
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginTop: spacing.margin,
    padding: 0,
    justifyContent: 'space-between',
  },
  wordmark: { padding: 22 },
  pitch: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingBottom: 16,
  },
  headline: createFontMetrics(32, 38),
});
