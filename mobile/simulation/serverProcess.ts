import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const HOST = '127.0.0.1';
const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const READINESS_INTERVAL_MS = 100;

export interface ServerProcess {
  apiUrl: string;
  /** Resolves when the server is ready. The first start empties the database. */
  start(): Promise<void>;
  /** Sends SIGKILL, so requests in flight get no response. */
  kill(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Returns the dev server on a free port, with the database `databaseName`. */
export async function createServerProcess(databaseName: string): Promise<ServerProcess> {
  const port = await findFreePort();
  const apiUrl = `http://${HOST}:${port}`;
  let child: ChildProcess | undefined;

  return {
    apiUrl,

    async start() {
      const options = ['--host', HOST, '--port', String(port), '--database', databaseName];
      if (!child) options.push('--reset');
      child = spawn('.venv/bin/python', ['-m', 'dev', ...options], {
        cwd: SERVER_DIRECTORY,
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      while (child.exitCode === null && child.signalCode === null) {
        const response = await fetch(`${apiUrl}/ready`).catch(() => undefined);
        if (response?.ok) return;
        await setTimeout(READINESS_INTERVAL_MS);
      }
      throw new Error(`The server exited with ${child.exitCode ?? child.signalCode} at start-up`);
    },

    async kill() {
      if (child?.kill('SIGKILL')) await once(child, 'exit');
    },
  };
}
