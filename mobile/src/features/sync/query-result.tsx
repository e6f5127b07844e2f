import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Card, LinkButton } from '../../components';
import { useColors } from '../../theme';
import type { SyncQuery } from './use-sync-query';

interface QueryResultProps<Data> {
  query: SyncQuery<Data>;
  failureMessage: string;
  children: (data: Data) => ReactNode;
}

export function QueryResult<Data>({
  query,
  failureMessage,
  children,
}: QueryResultProps<Data>) {
  const colors = useColors();
  switch (query.status) {
    case 'loading':
      return (
        <Card>
          <ActivityIndicator aria-label="Loading" color={colors.action} />
        </Card>
      );
    case 'failed':
      return (
        <Banner
          tone="caution"
          icon={CircleAlert}
          title="This didn’t load"
          message={failureMessage}
          actions={<LinkButton label="Try again" onPress={query.reload} />}
        />
      );
    case 'loaded':
      return children(query.data);
  }
}
