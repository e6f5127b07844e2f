import type { Services } from '@ebbwise/mobile/src/ports';

import { browserAppLock } from './app-lock';
import { createShiftedClock } from './clock';
import { browserFiles } from './files';
import { createIndexedDbStore } from './indexed-db-store';
import { loadPdfFonts } from './load-pdf-fonts';
import { loadSkia } from './load-skia';
import { createBrowserNotifier } from './notifier';
import { devOptions } from './options';
import { pastingQrScanner } from './qr-scanner';
import { browserScreenHost } from './screen-host';
import { createSyncServices } from './sync-services';

/** Each sample has its own database, so loading one never touches the user's ledger. */
export const databaseName = `ebbwise-${devOptions.sample ?? 'own'}`;

const keyValueStore = createIndexedDbStore(databaseName);
const clock = createShiftedClock(devOptions.today);

export const localNotifier = createBrowserNotifier(databaseName, clock);

export const browserServices: Services = {
  appLock: browserAppLock,
  ...createSyncServices(keyValueStore),
  clock,
  createId: () => crypto.randomUUID(),
  files: browserFiles,
  keyValueStore,
  loadPdfFonts,
  loadSkia,
  qrScanner: pastingQrScanner,
  notifier: localNotifier,
  screenHost: browserScreenHost,
};
