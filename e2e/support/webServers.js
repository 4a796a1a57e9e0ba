import path from 'node:path';
import { OUTPUT_DIRECTORY } from './settings';

const API_PORTS = { real: 8100, standIn: 8101 };
const PREVIEW_PORT = 5273;
const PRODUCTION_PREVIEW_PORT = 5274;
const START_TIMEOUT_MS = 180_000;
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel error';

function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = '/whorl_e2e';
  return url.href;
}

function describeApiServer(serverKind) {
  const port = API_PORTS[serverKind];
  return {
    name: `${serverKind} server`,
    command: `node e2e/support/startServer.mjs ${serverKind} ${port}`,
    port,
    timeout: START_TIMEOUT_MS,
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

const getPreviewCommand = options =>
  `npx vite build ${options} && npx vite preview ${options}`;

const previewServer = {
  name: 'preview',
  command: getPreviewCommand(VITE_OPTIONS),
  port: PREVIEW_PORT,
  timeout: START_TIMEOUT_MS,
  env: {
    // React reports its warnings only in a development build.
    NODE_ENV: process.env.NODE_ENV ?? 'development',
    WHORL_PREVIEW_PORT: String(PREVIEW_PORT),
    WHORL_PREVIEW_API_URL: `http://127.0.0.1:${API_PORTS.real}`,
    WHORL_PREVIEW_STAND_IN_URL: `http://127.0.0.1:${API_PORTS.standIn}`,
  },
};

/** Has its own port and directory, and needs no API server. */
export const productionPreviewServer = {
  name: 'production preview',
  command: getPreviewCommand(
    `${VITE_OPTIONS} --outDir ../out/production-preview`,
  ),
  cwd: process.cwd(),
  port: PRODUCTION_PREVIEW_PORT,
  timeout: START_TIMEOUT_MS,
  env: {
    NODE_ENV: 'production',
    WHORL_PREVIEW_PORT: String(PRODUCTION_PREVIEW_PORT),
  },
};

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const webServers = [
  describeApiServer('real'),
  describeApiServer('standIn'),
  previewServer,
];
