import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { resolveRepositoryPath } from '../../dev/repositoryPath';

/** Retries `assertion` for long enough to outlast a busy machine. */
export const waitUntil = <Result>(assertion: () => Result | Promise<Result>) =>
  vi.waitFor(assertion, { timeout: 90_000, interval: 100 });

/** Runs Node in the repository root. The process is killed when the test ends. */
export const spawnNode = (nodeArguments: string[], settings = {}) => {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: resolveRepositoryPath('.'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  const sendSignal = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exit;
  };
  onTestFinished(() => sendSignal('SIGKILL'));

  const waitForOutput = async (pattern: RegExp) => {
    await waitUntil(() => expect(output).toMatch(pattern));
    return output.match(pattern)[0];
  };
  const waitForUrl = () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  return { exit, sendSignal, waitForOutput, waitForUrl };
};

/** Runs a command of the release server on an import fixture's data. */
export const spawnServer = (fixture, command: string[], settings = {}) =>
  spawnNode(
    ['--import', 'tsx', 'server/test/operations/serverEntry.ts', ...command],
    {
      DATABASE_URL: fixture.url,
      DATABASE_SCHEMA: fixture.schema,
      PUBLISHER_URL: fixture.publisher.url,
      ROLE: 'all',
      LOG_LEVEL: 'info',
      ...settings,
    },
  );

export const fetchJson = async (url: string, init?: RequestInit) =>
  (await fetch(url, init)).json();
