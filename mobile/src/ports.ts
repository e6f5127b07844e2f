import type { Timestamp } from '@ebbwise/core';
import type { ComponentType, PropsWithChildren } from 'react';

import type { SyncServices } from './sync-ports';

export interface Clock {
  now: () => Timestamp;
}

/** Only a write to a single key is assumed to be atomic. */
export interface KeyValueStore {
  listKeys: () => Promise<readonly string[]>;
  /** Resolves to the values in the order of `keys`, with null for a missing key. */
  getMany: (keys: readonly string[]) => Promise<(string | null)[]>;
  set: (key: string, value: string) => Promise<void>;
  removeMany: (keys: readonly string[]) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType:
    'application/json' | 'application/pdf' | 'text/calendar' | 'text/csv';
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  /** In bytes. Check it before reading. */
  size: number;
  /** Decodes UTF-8, dropping a BOM and replacing invalid bytes. Call it at most once. */
  readText: () => Promise<string>;
}

export interface Files {
  /** Opens the share sheet, and resolves when it closes. */
  share: (file: SharedFile) => Promise<void>;
  /** Opens a picker for files of any type. Resolves to null if it is canceled. */
  pick: () => Promise<PickedFile | null>;
  /** Deletes the copies that `share` and `pick` made. */
  removeTemporaryFiles: () => void;
}

export interface QrScanner {
  requestPermission: () => Promise<boolean>;
  /** Fills its parent, and may report one code many times. */
  Viewfinder: ComponentType<{ onScan: (text: string) => void }>;
}

/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationResponse {
  id: string;
  action: 'open' | 'snooze';
}

/** Local notifications. They are delivered whether or not the app is running. */
export interface Notifier {
  /** Replaces a pending notification with the same `id`. A past `date` delivers at once. */
  schedule: (
    id: string,
    date: Date,
    title: string,
    body: string,
  ) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Removes every delivered notification from the system's list. */
  dismissDelivered: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Reads the permission without prompting. */
  permission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, and resolves once it is answered. */
  requestPermission: () => Promise<void>;
  /** Opens the system's page on which a denied permission can be granted. */
  openSettings: () => Promise<void>;
  /** Also reports, once, the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses: (
    listener: (response: NotificationResponse) => void,
  ) => () => void;
}

export interface AppLock {
  /** Resolves to `unavailable` if the device has no passcode. */
  authenticate: (
    promptMessage: string,
  ) => Promise<'accepted' | 'rejected' | 'unavailable'>;
  hideFromAppSwitcher: () => Promise<void>;
  showInAppSwitcher: () => Promise<void>;
}

/** The contents of TrueType files. */
export interface PdfFontFiles {
  regular: Uint8Array;
  bold: Uint8Array;
}

/** How the platform shows one screen over another. */
export interface ScreenHost {
  presentation: 'card' | 'transparentModal';
  /** Wraps each screen of a stack, and each tab. */
  ScreenContainer: ComponentType<PropsWithChildren>;
}

/** Everything that an entry point hands to the app. */
export interface Services extends SyncServices {
  appLock: AppLock;
  clock: Clock;
  createId: () => string;
  files: Files;
  keyValueStore: KeyValueStore;
  /** The PDF libraries can be imported only after this has resolved. */
  loadPdfFonts: () => Promise<PdfFontFiles>;
  /** Resolves once Skia can be imported. */
  loadSkia: () => Promise<void>;
  notifier: Notifier;
  qrScanner: QrScanner;
  screenHost: ScreenHost;
}
