import type {BrowserContext} from '@playwright/test';

const EXPECTED_MESSAGES = [
  // Chromium logs each 4xx and 5xx response, and each socket that the app closes while it connects.
  /^Failed to load resource/,
  /WebSocket is closed before the connection is established/,
  // playwright.config.ts turns the setting on.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

function isLoopback(url: string): boolean {
  const {protocol, hostname} = new URL(url);
  return ['data:', 'blob:'].includes(protocol) || hostname === '127.0.0.1';
}

/** Appends console warnings, uncaught errors and non-loopback requests to `problems`. */
export function recordProblems(
  context: BrowserContext,
  problems: string[],
): void {
  function checkUrl(url: string) {
    if (!isLoopback(url)) {
      problems.push(`Request to a non-loopback address: ${url}`);
    }
  }

  context.on('console', message => {
    const text = message.text();
    if (
      ['warning', 'error'].includes(message.type()) &&
      !EXPECTED_MESSAGES.some(pattern => pattern.test(text))
    ) {
      problems.push(`console.${message.type()}: ${text}`);
    }
  });
  context.on('weberror', event => {
    problems.push(`Uncaught ${event.error().stack}`);
  });
  context.on('request', request => checkUrl(request.url()));
  context.on('page', page => {
    page.on('websocket', socket => checkUrl(socket.url()));
  });
}
