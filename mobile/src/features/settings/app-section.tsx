import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';

import { ListRow, RowGroup, Section } from '../../components';
import { AppLockRow } from '../app-lock';

export function AppSection() {
  return (
    <Section title="Ebbwise">
      <RowGroup>
        <AppLockRow />
        <ListRow
          icon={Info}
          title="About"
          subtitle="How the numbers work, and your privacy"
          onPress={() => router.push('/settings/about')}
        />
      </RowGroup>
    </Section>
  );
}
