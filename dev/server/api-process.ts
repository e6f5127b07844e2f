import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const API_DIRECTORY = join(__dirname, '../../api');

export interface ApiProcess {
  pid: number | undefined;
  port: string;
  url: string;
  /** Everything written to stdout and stderr so far. */
  logLines: string[];
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export function buildApi(): void {
  execSync('npm run --silent build', { cwd: API_DIRECTORY, stdio: 'inherit' });
}

/** Resolves once the built API listens. Rejects with its last log line if it exits first. */
export function spawnApi(
  environment: Record<string, string>,
  onLogLine?: (line: string) => void,
): Promise<ApiProcess> {
  const child = spawn(
    process.execPath,
    ['--conditions=compiled', 'dist/main.js'],
    {
      cwd: API_DIRECTORY,
      env: { ...process.env, ...environment },
    },
  );
  const closed = once(child, 'close');
  const logLines: string[] = [];
  const stop = async (signal?: NodeJS.Signals) => {
    child.kill(signal);
    await closed;
  };

  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        onLogLine?.(line);
        const port = /"event":"listening","url":".+?:(\d+)"/.exec(line)?.[1];
        if (port)
          resolve({
            pid: child.pid,
            port,
            url: `http://127.0.0.1:${port}`,
            logLines,
            stop,
          });
      });
    }
    void closed.then(() => reject(new Error(logLines.at(-1))));
  });
}
