import { spawn } from 'node:child_process';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { build, preview, type InlineConfig } from 'vite';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../..');
/** A Friday far from any holiday, so that no result depends on when the tests run. */
const REPLAY_DATE = '2027-01-29';
const VITE_CONFIG_FILE = resolve(ROOT_DIRECTORY, 'app/vite.config.mts');

export const buildPreview = (config: InlineConfig = {}) =>
  build({ ...config, configFile: VITE_CONFIG_FILE });

/**
 * Serves a build as immutable, as a phone's bundle is. With revalidation,
 * Chromium rebuilds its code cache during every second or third launch.
 */
export const servePreview = async (config: InlineConfig) => {
  const server = await preview({
    ...config,
    configFile: VITE_CONFIG_FILE,
    preview: {
      ...config.preview,
      port: 0,
      headers: { 'Cache-Control': 'max-age=86400, immutable' },
    },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/`, stop: () => server.close() };
};

const startDevServer = () =>
  new Promise<{ apiUrl: string; stop(): void }>((resolveServer, reject) => {
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/dev/main.ts'],
      {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, SOURCES: 'sample', REPLAY_DATE, PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    child.on('exit', code =>
      reject(new Error(`Dev server exited with code ${code}`)),
    );
    createInterface(child.stdout).on('line', line => {
      const apiUrl = /listening at (\S+)/.exec(line)?.[1];
      if (apiUrl) {
        resolveServer({ apiUrl, stop: () => child.kill() });
      }
    });
  });

/** Starts the real server on its own schema, and the built preview in front of it. */
export const startStack = async () => {
  const { apiUrl, stop } = await startDevServer();
  const previewServer = await servePreview({
    preview: { proxy: { '/v1/': apiUrl, '/dev/': apiUrl } },
  });
  return {
    url: previewServer.url,
    stop: async () => {
      await previewServer.stop();
      stop();
    },
  };
};
