import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import type {FullConfig} from '@playwright/test';

/** Builds the preview once and serves it to every worker on a free port. */
export default async function servePreview({metadata}: FullConfig) {
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'awning-preview-'));
  // A development build keeps React's warnings, which fail a test.
  const mode = metadata.previewMode ?? 'development';
  process.env.NODE_ENV = mode;
  const config = {
    configFile: path.resolve(__dirname, '../../dev/preview/vite.config.mjs'),
    mode,
    logLevel: 'error',
    build: {outDir, minify: mode === 'production'},
    preview: {port: 0},
  } as const;

  await build(config);
  const server = await preview(config);
  process.env.E2E_PREVIEW_URL = server.resolvedUrls!.local[0];

  return async () => {
    await server.close();
    await rm(outDir, {recursive: true});
  };
}
