import { type ScratchServer, startScratchServer } from './scratch-server';

/** Runs a scratch server around the tests of the enclosing Jest scope. */
export function setUpApi(environment?: Record<string, string>) {
  const server = {} as ScratchServer;
  beforeAll(async () => {
    Object.assign(server, await startScratchServer(environment));
  });
  afterAll(() => server.stop());
  return server;
}
