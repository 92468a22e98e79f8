// `npm run dev`: starts the dev server, the preview and Metro, and stops them together.
import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';

import concurrently from 'concurrently';

const PYTHON_PATH = '.venv/bin/python';
const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_PORTS = {API_PORT: 8000, PREVIEW_PORT: 5210, METRO_PORT: 8081};

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Returns the port in the environment variable `name`, after checking that it is free. */
async function getFreePort(name) {
  const port = Number(process.env[name] || DEFAULT_PORTS[name]);
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    exitWithMessage(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that holds it, or set ${name} to another port.`
        : `${name}=${process.env[name]} is not a usable port: ${error.code}`,
    );
  }
  await once(server.close(), 'close');
  return port;
}

function prepareDatabase() {
  const {status} = spawnSync(PYTHON_PATH, ['-m', 'dev', '--prepare-only'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

if (!existsSync(`server/${PYTHON_PATH}`)) {
  exitWithMessage(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt',
  );
}
const apiPort = await getFreePort('API_PORT');
const previewPort = await getFreePort('PREVIEW_PORT');
const metroPort = await getFreePort('METRO_PORT');
const host = process.env.DEV_HOST || LOOPBACK_HOST;
prepareDatabase();

console.log(`\nAwning preview: http://${LOOPBACK_HOST}:${previewPort}\n`);

const {result} = concurrently(
  [
    {
      name: 'server',
      command: `${PYTHON_PATH} -m dev --host ${host} --port ${apiPort}`,
      cwd: 'server',
    },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mjs --port ${previewPort}`,
      env: {VITE_API_PORT: apiPort},
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${host} --port ${metroPort}`,
    },
  ],
  {prefixColors: 'auto', killOthersOn: ['failure', 'success']},
);
await result.catch(() => process.exit(1));
