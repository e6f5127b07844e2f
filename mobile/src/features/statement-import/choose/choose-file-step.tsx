import CopyCheck from 'lucide-react-native/icons/copy-check';
import Download from 'lucide-react-native/icons/download';
import Tags from 'lucide-react-native/icons/tags';
import { StyleSheet } from 'react-native';

import {
  Button,
  HeroCard,
  ListRow,
  type PressHandler,
  RowGroup,
  Screen,
  Text,
} from '../../../components';
import { ImportHistory } from './import-history';

export function ChooseFileStep({
  onChooseFile,
}: {
  onChooseFile: PressHandler;
}) {
  return (
    <Screen
      title="Import a statement"
      footer={<Button label="Choose a file" onPress={onChooseFile} />}
    >
      <HeroCard style={styles.introduction}>
        <Text variant="figure" color="onHero">
          Months of history, in minutes
        </Text>
        <Text color="onHeroMuted">
          The file is read on this phone. Ebbwise never connects to your bank.
        </Text>
      </HeroCard>
      <RowGroup>
        <ListRow
          icon={Download}
          tone="action"
          title="Download your transactions"
          subtitle="A CSV, OFX, QFX or QBO file from your bank, card, PayPal, Stripe, Venmo or Upwork"
        />
        <ListRow
          icon={Tags}
          tone="action"
          title="Sort them by payee"
          subtitle="One choice covers a payee, and is remembered next time"
        />
        <ListRow
          icon={CopyCheck}
          tone="action"
          title="Check, then confirm"
          subtitle="Nothing is saved before that, and nothing counts twice"
        />
      </RowGroup>
      <ImportHistory />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4 },
});
