import { spawn } from 'node:child_process';

import { type ApiProcess, buildApi, spawnApi } from '../server/api-process';
import {
  createDatabaseIfMissing,
  findDatabaseUrl,
} from '../server/local-database';

function printIfError(logLine: string): void {
  if (logLine.includes('"level":"error"')) console.error(`API: ${logLine}`);
}

async function tryStartApi(): Promise<ApiProcess | null> {
  try {
    const databaseUrl = await findDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    buildApi();
    const api = await spawnApi({ DATABASE_URL: databaseUrl }, printIfError);
    console.log(`The sync API is at ${api.url}`);
    return api;
  } catch (error) {
    console.log(`The app runs local-only. ${(error as Error).message}`);
    return null;
  }
}

async function startDevServers(): Promise<void> {
  const api = await tryStartApi();
  const app = spawn(
    `npm start --silent -w dev -- ${process.argv.slice(2).join(' ')}`,
    {
      shell: true,
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: api?.port },
    },
  );
  app.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    void api?.stop();
  });
}

void startDevServers();
