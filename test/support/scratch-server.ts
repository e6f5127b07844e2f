import { startApi } from './api-process';
import { createScratchDatabase } from './scratch-database';

export type ScratchServer = Awaited<ReturnType<typeof startScratchServer>>;

/** Starts the built API on a database of its own. `stop` removes both. */
export async function startScratchServer(environment?: Record<string, string>) {
  const database = await createScratchDatabase();
  try {
    const api = await startApi(database.url, environment);
    return { database, api, stop: () => api.stop().then(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
