import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Keeps Chromium itself from contacting any host. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const executablePath =
    CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      PATH.split(path.delimiter).map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
