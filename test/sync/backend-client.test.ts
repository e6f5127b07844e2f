import { once } from 'node:events';
import { createServer } from 'node:http';

import { createBackendClient } from '@ebbwise/mobile/device/backend-client';

let server;

async function pullFrom(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createBackendClient(
    `http://127.0.0.1:${server.address().port}`,
  ).pullRecords('token');
}

afterEach(() => server.close().closeAllConnections());

test.each([
  [200, 'unreachable'],
  [401, 'unauthorized'],
  [410, 'unreachable'],
  [413, 'request_too_large'],
  [502, 'unreachable'],
])('reads an HTML page with status %i as %s', async (status, code) => {
  const request = pullFrom((_, response) =>
    response.writeHead(status).end('<html></html>'),
  );

  await expect(request).rejects.toMatchObject({ code });
});
