import { useState } from 'react';

import {
  ConfirmSheet,
  type IconSource,
  LinkButton,
  ListRow,
  RowGroup,
} from '../../components';
import type { Grant, Session } from '../../lib/sync';
import { QueryResult } from './query-result';
import { useSyncAction } from './use-sync-action';
import type { SyncQuery } from './use-sync-query';

interface GrantListProps<Item> {
  query: SyncQuery<Item[]>;
  icon: IconSource;
  /** The title of a grant that has no name. */
  defaultName: string;
  getSubtitle: (grant: Item) => string;
  canRevoke?: (grant: Item) => boolean;
  revokeMessage: string;
  revokeGrant: (session: Session, id: string) => Promise<void>;
}

/** The account's devices or companion keys, each with a Revoke button that asks first. */
export function GrantList<Item extends Grant>(props: GrantListProps<Item>) {
  const {
    query,
    icon,
    defaultName,
    getSubtitle,
    canRevoke = () => true,
    revokeMessage,
    revokeGrant,
  } = props;
  const runAction = useSyncAction();
  const [selectedGrant, setSelectedGrant] = useState<Item | null>(null);

  const getName = ({ name }: Item) => name ?? defaultName;
  const confirmRevocation = async ({ id }: Item) => {
    await runAction(async (engine) =>
      revokeGrant(await engine.requireSession(), id),
    );
    query.reload();
  };
  const renderRow = (grant: Item) => (
    <ListRow
      key={grant.id}
      icon={icon}
      tone="action"
      title={getName(grant)}
      subtitle={getSubtitle(grant)}
      accessory={
        canRevoke(grant) && (
          <LinkButton
            label="Revoke"
            aria-label={`Revoke ${getName(grant)}`}
            onPress={() => setSelectedGrant(grant)}
          />
        )
      }
    />
  );

  return (
    <>
      <QueryResult
        query={query}
        failureMessage="Check your internet connection."
      >
        {(grants) =>
          grants.length > 0 && <RowGroup>{grants.map(renderRow)}</RowGroup>
        }
      </QueryResult>
      {selectedGrant && (
        <ConfirmSheet
          title={`Revoke ${getName(selectedGrant)}?`}
          message={revokeMessage}
          confirmLabel="Revoke"
          onConfirm={() => confirmRevocation(selectedGrant)}
          onClose={() => setSelectedGrant(null)}
        />
      )}
    </>
  );
}
