import { formatInstant } from '@ebbwise/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button, Footnote, Section } from '../../components';
import {
  listCompanionKeys,
  revokeCompanionKey,
  type SyncEngine,
} from '../../lib/sync';
import { useToday } from '../../store';
import { GrantList, useSyncQuery } from '../sync';
import { NewKeySheet } from './new-key-sheet';

const loadKeys = async (engine: SyncEngine) =>
  listCompanionKeys(await engine.requireSession());

export function CompanionKeysSection() {
  const today = useToday();
  const query = useSyncQuery(loadKeys);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Section title="Keys">
      <GrantList
        query={query}
        icon={KeyRound}
        defaultName="Unnamed app"
        getSubtitle={({ createdAt }) =>
          `Made ${formatInstant(createdAt, today)}`
        }
        revokeMessage="It won’t be able to send invoices. Income that already came in stays."
        revokeGrant={revokeCompanionKey}
      />
      <Button
        label="Make a key"
        variant="secondary"
        icon={Plus}
        onPress={() => setIsCreating(true)}
      />
      <Footnote>
        Give each app its own key. A key can send paid invoices, and can’t see
        any of your records.
      </Footnote>
      {isCreating && (
        <NewKeySheet
          onCreated={query.reload}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Section>
  );
}
