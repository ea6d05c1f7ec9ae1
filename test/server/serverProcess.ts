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
  let url: string | undefined;
  for await (const line of createInterface(child.stdout)) {
    url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  if (!url || !child.pid) throw new Error('The server exited before it listened');
  child.stdout.resume();

  return {
    url,
    pid: child.pid,
    async stop(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
