import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Environment } from '../../server/config';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code, or null after SIGKILL. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production entry point on a free loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  environment: Environment = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://sky.example.com',
      UPSTREAM_CONTACT: 'operator@example.com',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const [firstLine] = await Promise.race([once(lines, 'line'), exit]);
  lines.close();
  child.stdout.resume();

  const url = /listening at (http:[^"]+)/.exec(firstLine)?.[1];
  if (!url || !child.pid) throw new Error(`The server did not start listening: ${firstLine}`);
  return {
    url,
    pid: child.pid,
    async stop(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
