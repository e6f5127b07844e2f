import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import {
  HeroCard,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
  Wordmark,
} from '../../components';
import { ABOUT_SECTIONS } from './about-content';

export function AboutScreen() {
  return (
    <Screen title="About">
      <HeroCard style={styles.card}>
        <Wordmark />
        <Text color="onHeroMuted">
          Version {Constants.expoConfig?.version} · Bought once, no subscription
        </Text>
      </HeroCard>
      {ABOUT_SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
