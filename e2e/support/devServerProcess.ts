import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const READY_PATTERN = /^Dev server: (\S+)$/;

export interface DevServerProcess {
  apiUrl: string;
  /** Returns and clears the lines that the server has logged. */
  takeLog(): string;
  stop(): Promise<void>;
}

/** Starts a dev server on a free port, a temporary database and the fake map services. */
export async function startDevServer(): Promise<DevServerProcess> {
  const child = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev', '--temporary', '--port', '0'],
    {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, OSM_FILE: '', OVERPASS_URL: '', NOMINATIM_URL: ''},
    },
  );
  // A worker that exits without its teardown must not leave the server and its database.
  process.once('exit', () => child.kill());
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const takeLog = () => logLines.splice(0).join('\n');

  const apiUrl = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        const match = READY_PATTERN.exec(line);
        if (match) {
          resolve(match[1]);
        } else {
          logLines.push(line);
        }
      });
    }
    exit.then(
      ([code]) =>
        reject(new Error(`Dev server exited with ${code}:\n${takeLog()}`)),
      reject,
    );
  });

  return {
    apiUrl,
    takeLog,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
