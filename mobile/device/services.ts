import { randomUUID } from 'expo-crypto';
import { Fragment } from 'react';

import type { Services } from '../src/ports';
import { deviceAppLock } from './app-lock';
import { asyncStorageStore } from './async-storage-store';
import { createDeviceFiles } from './files';
import { createDeviceNotifier } from './notifier';
import { qrScanner } from './qr-scanner';
import { syncServices } from './sync-services';

export const deviceServices: Services = {
  ...syncServices,
  appLock: deviceAppLock,
  clock: { now: Date.now },
  createId: randomUUID,
  files: createDeviceFiles(),
  keyValueStore: asyncStorageStore,
  loadPdfFonts: async () => (await import('./load-pdf-fonts')).loadPdfFonts(),
  // Skia is linked into the native binary.
  loadSkia: () => Promise.resolve(),
  notifier: createDeviceNotifier(),
  qrScanner,
  screenHost: { presentation: 'card', ScreenContainer: Fragment },
};
