import path from 'node:path';
import { EXTERNAL_PREVIEW_URLS, OUTPUT_DIRECTORY } from './settings';

const PORTS = {
  real: { api: 8100, preview: 5273 },
  standIn: { api: 8101, preview: 5274 },
};
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel error';

function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = '/whorl_e2e';
  return url.href;
}

function describeApiServer(serverKind) {
  const port = PORTS[serverKind].api;
  return {
    name: `${serverKind} server`,
    command: `node e2e/support/startServer.mjs ${serverKind} ${port}`,
    port,
    env: {
      DATABASE_URL: getDatabaseUrl(),
      WHORL_QUEUE_NAME: 'whorl-e2e',
      WHORL_PHOTO_DIRECTORY: path.resolve(
        OUTPUT_DIRECTORY,
        'test-results/photos',
      ),
      WHORL_WORKER_CONCURRENCY: '1',
    },
  };
}

function describePreviewServer(serverKind, { shouldBuild }) {
  const { api, preview } = PORTS[serverKind];
  const serveCommand = `npx vite preview ${VITE_OPTIONS} --port ${preview}`;
  return {
    name: `${serverKind} preview`,
    command: shouldBuild
      ? `npx vite build ${VITE_OPTIONS} && ${serveCommand}`
      : serveCommand,
    port: preview,
    env: {
      // React reports its warnings only in a development build.
      NODE_ENV: process.env.NODE_ENV ?? 'development',
      WHORL_PREVIEW_API_URL: `http://127.0.0.1:${api}`,
    },
  };
}

/** Playwright starts these in order. Both previews serve the same build. */
export function listWebServers() {
  if (Object.values(EXTERNAL_PREVIEW_URLS).some(Boolean)) {
    return [];
  }
  return [
    describeApiServer('real'),
    describeApiServer('standIn'),
    describePreviewServer('real', { shouldBuild: true }),
    describePreviewServer('standIn', { shouldBuild: false }),
  ];
}

export function getPreviewUrl(serverKind) {
  return (
    EXTERNAL_PREVIEW_URLS[serverKind] ??
    `http://localhost:${PORTS[serverKind].preview}`
  );
}
