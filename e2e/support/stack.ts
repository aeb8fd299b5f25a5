import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { build, preview } from 'vite';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../..');
const configFile = resolve(ROOT_DIRECTORY, 'app/vite.config.mts');

export const buildPreview = () => build({ configFile });

const startDevServer = (environment: Record<string, string>) =>
  new Promise<{ apiUrl: string; stop(): void }>((resolveServer, reject) => {
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/dev/main.ts'],
      {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, SOURCES: 'sample', PORT: '0', ...environment },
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
export const startStack = async (environment: Record<string, string> = {}) => {
  const { apiUrl, stop } = await startDevServer(environment);
  const previewServer = await preview({
    configFile,
    preview: { port: 0, proxy: { '/v1/': apiUrl, '/dev/': apiUrl } },
  });
  return {
    url: previewServer.resolvedUrls!.local[0]!,
    stop: async () => {
      await previewServer.close();
      stop();
    },
  };
};
