import { Text } from '@ebbwise/mobile/src/components';

import { DateSection } from './date-section';
import { NotificationsSection } from './notifications-section';
import { SampleSection } from './sample-section';
import { SyncSection } from './sync-section';

export function DevPanel() {
  return (
    <>
      <Text variant="figure">Dev panel</Text>
      <SampleSection />
      <DateSection />
      <SyncSection />
      <NotificationsSection />
    </>
  );
}
