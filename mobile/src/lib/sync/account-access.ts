import type { Timestamp } from '@ebbwise/core';

import type { Session } from './session';

/** A device or a companion key: something that the user can revoke. */
export interface Grant {
  id: string;
  /** Null if it was created without a readable name. */
  name: string | null;
  createdAt: Timestamp;
}

export interface DeviceGrant extends Grant {
  lastSeenAt: Timestamp | null;
  isCurrent: boolean;
}

async function readGrant(
  { keys }: Session,
  {
    id,
    label,
    createdAt,
  }: { id: string; label: string | null; createdAt: string },
): Promise<Grant> {
  const name = label && (await keys.decryptLabel(label).catch(() => null));
  return { id, name, createdAt: Date.parse(createdAt) };
}

export async function listDevices(session: Session): Promise<DeviceGrant[]> {
  const { devices } = await session.backend.listDevices(session.token);
  return Promise.all(
    devices.map(async (device) => ({
      ...(await readGrant(session, device)),
      lastSeenAt: device.lastSeenAt ? Date.parse(device.lastSeenAt) : null,
      isCurrent: device.isCurrent,
    })),
  );
}

export function revokeDevice(
  { backend, token }: Session,
  id: string,
): Promise<void> {
  return backend.revokeDevice(token, id);
}

export async function listCompanionKeys(session: Session): Promise<Grant[]> {
  const { keys } = await session.backend.listCompanionKeys(session.token);
  return Promise.all(keys.map((key) => readGrant(session, key)));
}

/** Returns the secret key, which the server cannot show again. */
export async function createCompanionKey(
  { backend, keys, token }: Session,
  name: string,
): Promise<string> {
  const label = await keys.encryptLabel(name);
  return (await backend.createCompanionKey(token, { label })).key;
}

export function revokeCompanionKey(
  { backend, token }: Session,
  id: string,
): Promise<void> {
  return backend.revokeCompanionKey(token, id);
}
