import { randomUUID } from 'node:crypto';

import { MAX_BATCH_RECORDS } from '@ebbwise/contracts';
import { interceptBackend } from '@ebbwise/dev/intercept-backend';
import { BackendError } from '@ebbwise/mobile/src/lib/sync';
import type { BackendClient } from '@ebbwise/mobile/src/sync-ports';
import { delay } from 'es-toolkit/promise';

const formatCursor = (position) => new Date(position).toISOString();
const parseCursor = (cursor) => (cursor ? Date.parse(cursor) : 0);

function compareVersions(a, b) {
  return (
    Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
    a.deleted - b.deleted ||
    Buffer.from(a.payload, 'base64').compare(Buffer.from(b.payload, 'base64'))
  );
}

/** The API in memory. The suite in ../contract holds it to the real server's behavior. */
export class FakeBackend {
  delayMs = 0;
  /** While set, every request fails with this code, such as `unreachable` or `unauthorized` (401). */
  failureCode = null;
  pageSize = 500;
  /** Outside the tables because real positions follow the clock, which a restore does not rewind. */
  private lastInvoicePosition = 0;

  /** Accounts are keyed by proof, and the other tables by secret. */
  tables = {
    accounts: new Map(),
    devices: new Map(),
    companionKeys: new Map(),
    retiredTokens: new Map(),
  };

  readonly client = interceptBackend(
    this.createHandlers(),
    async (sendRequest) => {
      if (this.delayMs > 0) await delay(this.delayMs);
      if (this.failureCode) throw new BackendError(this.failureCode);
      return sendRequest();
    },
  );

  /** Unlike the real server it validates nothing, so a test can deliver a malformed invoice. */
  async deliverInvoice(key, invoice) {
    const account = this.tables.companionKeys.get(key)?.account;
    if (!account) throw new BackendError('unauthorized');
    if (account.invoices.has(invoice.externalInvoiceId)) return;
    account.invoices.set(invoice.externalInvoiceId, {
      item: invoice,
      position: ++this.lastInvoicePosition,
    });
  }

  createBackup() {
    return structuredClone(this.tables);
  }

  restoreBackup(backup) {
    this.tables = structuredClone(backup);
  }

  private createHandlers(): BackendClient {
    return {
      createAccount: async (enrollment) => {
        const { proof } = enrollment;
        if (!this.tables.accounts.has(proof)) {
          this.tables.accounts.set(proof, {
            proof,
            records: new Map(),
            invoices: new Map(),
            lastRecordPosition: 0,
          });
        }
        return this.enrollDevice(enrollment);
      },
      joinAccount: async (enrollment) => this.enrollDevice(enrollment),
      eraseAccount: async (token) => {
        this.tables.accounts.delete(this.getDevice(token).account.proof);
        for (const { secret } of this.listGrants('companionKeys', token))
          this.tables.companionKeys.delete(secret);
        for (const device of this.listGrants('devices', token))
          this.retireDevice(device, 'account_erased');
      },
      listDevices: async (token) => ({
        devices: this.listGrants('devices', token).map(
          ({ id, label, createdAt, secret }) => ({
            id,
            label,
            createdAt,
            lastSeenAt: createdAt,
            isCurrent: secret === token,
          }),
        ),
      }),
      revokeDevice: async (token, id) =>
        this.retireDevice(
          this.getGrant('devices', token, id),
          'device_revoked',
        ),
      pushRecords: async (token, records, query) =>
        this.pushRecords(token, records, query),
      pullRecords: async (token, { since, checkpoint } = {}) => {
        const device = this.getDevice(token, checkpoint);
        const { items, ...page } = this.readPage(device.account.records, since);
        if (items.length > 0) device.checkpoint++;
        return {
          ...page,
          records: items,
          hasInvoices: device.account.invoices.size > 0,
          checkpoint: String(device.checkpoint),
        };
      },
      createCompanionKey: async (token, { label }) => {
        const { id, secret } = this.addGrant(
          'companionKeys',
          this.getDevice(token).account,
          label,
        );
        return { id, key: secret };
      },
      listCompanionKeys: async (token) => ({
        keys: this.listGrants('companionKeys', token).map(
          ({ id, label, createdAt }) => ({ id, label, createdAt }),
        ),
      }),
      revokeCompanionKey: async (token, id) => {
        this.tables.companionKeys.delete(
          this.getGrant('companionKeys', token, id).secret,
        );
      },
      listInvoices: async (token, since) => {
        const { items, cursor, more } = this.readPage(
          this.getDevice(token).account.invoices,
          since,
        );
        return { invoices: items, cursor, more };
      },
      deleteInvoices: async (token, until) => {
        const { invoices } = this.getDevice(token).account;
        for (const [id, { position }] of invoices) {
          if (position <= parseCursor(until)) invoices.delete(id);
        }
      },
    };
  }

  private pushRecords(token, records, { checkpoint } = {}) {
    const device = this.getDevice(token, checkpoint);
    if (records.length > MAX_BATCH_RECORDS)
      throw new BackendError('request_too_large');
    const { account } = device;
    const previousCursor = formatCursor(account.lastRecordPosition);
    for (const record of records) {
      const stored = account.records.get(record.id);
      if (stored && compareVersions(record, stored.item) <= 0) continue;
      account.records.set(record.id, {
        item: record,
        position: ++account.lastRecordPosition,
      });
    }
    return {
      previousCursor,
      cursor: formatCursor(account.lastRecordPosition),
      checkpoint: String(++device.checkpoint),
    };
  }

  private readPage(table, since) {
    const rows = [...table.values()]
      .filter(({ position }) => position > parseCursor(since))
      .sort((a, b) => a.position - b.position);
    const pageRows = rows.slice(0, this.pageSize);
    return {
      items: pageRows.map(({ item }) => item),
      cursor: formatCursor(pageRows.at(-1)?.position ?? parseCursor(since)),
      more: rows.length > pageRows.length,
      remainingCount: rows.length - pageRows.length,
    };
  }

  private enrollDevice({ proof, label }) {
    const account = this.tables.accounts.get(proof);
    if (!account) throw new BackendError('unauthorized');
    return { token: this.addGrant('devices', account, label).secret };
  }

  private getDevice(token, checkpoint = '0') {
    const device = this.tables.devices.get(token);
    if (!device)
      throw new BackendError(
        this.tables.retiredTokens.get(token) ?? 'unauthorized',
      );
    if (Number(checkpoint) > device.checkpoint)
      throw new BackendError('server_restored');
    return device;
  }

  private retireDevice({ secret }, reason) {
    this.tables.devices.delete(secret);
    this.tables.retiredTokens.set(secret, reason);
  }

  private addGrant(tableName, account, label = null) {
    const grant = {
      id: randomUUID(),
      secret: randomUUID(),
      account,
      label,
      checkpoint: 0,
      createdAt: new Date().toISOString(),
    };
    this.tables[tableName].set(grant.secret, grant);
    return grant;
  }

  private listGrants(tableName, token) {
    const { account } = this.getDevice(token);
    return [...this.tables[tableName].values()].filter(
      (grant) => grant.account === account,
    );
  }

  private getGrant(tableName, token, id) {
    const grant = this.listGrants(tableName, token).find(
      (candidate) => candidate.id === id,
    );
    if (!grant) throw new BackendError('not_found');
    return grant;
  }
}
