import { fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { FakeBackend } from '../../../../test/sync/support/fake-backend';
import { renderOnDevice } from '../../../../test/sync/support/render-on-device';
import { TestDevice } from '../../../../test/sync/support/test-device';
import { qrScanner } from '../../../device/qr-scanner';
import { generateRecoveryKey } from '../../lib/sync/recovery-key';
import { KeyScanner } from './key-scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

async function renderScanner({ granted }) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const device = await new TestDevice(new FakeBackend().client, {
    qrScanner,
  }).launch();
  const onScan = jest.fn();
  await renderOnDevice(device, <KeyScanner onScan={onScan} />);
  return onScan;
}

const scanCode = (data) =>
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data });

test('reports a scanned recovery key', async () => {
  const onScan = await renderScanner({ granted: true });
  const recoveryKey = generateRecoveryKey({
    getRandomBytes: (length) => new Uint8Array(length),
  });

  scanCode(recoveryKey);

  expect(onScan).toHaveBeenCalledWith(recoveryKey);
});

test('explains a code that is not a recovery key', async () => {
  await renderScanner({ granted: true });

  scanCode('Table 12');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t an Ebbwise code/);
});

test('offers the phone’s settings when the camera is denied', async () => {
  await renderScanner({ granted: false });

  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});
