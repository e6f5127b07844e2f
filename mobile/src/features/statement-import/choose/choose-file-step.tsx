import { MAX_STATEMENT_BYTES, STATEMENT_REFUSALS } from '@ebbwise/core';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileX from 'lucide-react-native/icons/file-x';
import Download from 'lucide-react-native/icons/download';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  DeepCard,
  ListRow,
  RowGroup,
  Screen,
  Text,
} from '../../../components';
import { useServices } from '../../../store';
import { ImportHistory } from './import-history';

export interface StatementFile {
  name: string;
  text: string;
}

export function ChooseFileStep({
  onChoose,
}: {
  onChoose: (file: StatementFile) => void;
}) {
  const { files } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const chooseFile = async () => {
    setErrorMessage(null);
    try {
      const file = await files.pick();
      if (!file) return;
      if (file.size > MAX_STATEMENT_BYTES) {
        setErrorMessage(STATEMENT_REFUSALS.tooLarge);
        return;
      }
      onChoose({ name: file.name, text: await file.readText() });
    } catch (error) {
      console.warn('Failed to read the chosen statement', error);
      setErrorMessage(
        'It couldn’t be opened. Save a copy to this phone, then choose that.',
      );
    }
  };

  const footer = (
    <>
      {errorMessage && (
        <Banner
          tone="danger"
          icon={FileX}
          title="That file can’t be imported"
          message={errorMessage}
        />
      )}
      <Button label="Choose a file" onPress={chooseFile} />
    </>
  );
  return (
    <Screen title="Import a statement" footer={footer}>
      <DeepCard style={styles.introduction}>
        <Text variant="figure" color="onDeep">
          Months of history, in minutes
        </Text>
        <Text color="onDeepMuted">
          The file is read on this phone. Ebbwise never connects to your bank.
        </Text>
      </DeepCard>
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
