import { postPaidInvoice } from '@ebbwise/dev/companion-app';
import { createBackendClient } from '@ebbwise/mobile/device/backend-client';

import { setUpApi } from '../../support/api-fixture';
import { createProof } from '../../support/api-samples';
import { FakeBackend } from '../support/fake-backend';

function setUpFakeBackend() {
  return () => new FakeBackend();
}

function setUpRealBackend() {
  const server = setUpApi();
  return () => ({
    client: createBackendClient(server.api.url),
    deliverInvoice: (key, invoice) =>
      postPaidInvoice(server.api.url, key, invoice),
    createBackup: server.database.createDump,
    restoreBackup: server.database.restoreDump,
  });
}

/** Runs the tests that `defineTests` declares against the fake, and against the real server. */
export function describeBackends(defineTests) {
  describe.each([
    ['the fake', setUpFakeBackend],
    ['the real server', setUpRealBackend],
  ])('%s', (_, setUpBackend) => {
    const getBackend = setUpBackend();

    defineTests(async function createAccounts() {
      const backend = getBackend();
      const { client } = backend;
      const proof = createProof();
      const { token } = await client.createAccount({ proof });
      const otherAccount = await client.createAccount({ proof: createProof() });
      return {
        backend,
        client,
        proof,
        token,
        otherAccountToken: otherAccount.token,
      };
    });
  });
}

export const expectErrorCode = (request, code) =>
  expect(request).rejects.toMatchObject({ code });
