import { screen, userEvent } from '@testing-library/react-native';

import { FakeBackend } from '../../../../test/sync/support/fake-backend';
import { renderOnDevice } from '../../../../test/sync/support/render-on-device';
import { createFirstDevice } from '../../../../test/sync/support/test-device';
import { SkippedItemsBanner } from './skipped-items-banner';

beforeEach(async () => {
  const device = await createFirstDevice(new FakeBackend().client);
  await device.engine.account.replica.updateState({
    unreadableRecordIds: ['a', 'b'],
    malformedInvoiceIds: ['inv_7'],
  });
  await renderOnDevice(await device.launch(), <SkippedItemsBanner />);
});

test('counts unreadable records and names malformed invoices', () => {
  expect(
    screen.getByText(
      /2 synced records.*1 paid invoice couldn’t be read \(inv_7\)/,
    ),
  ).toBeOnTheScreen();
});

test('can be dismissed', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText('Not everything came through')).toBeNull();
});
