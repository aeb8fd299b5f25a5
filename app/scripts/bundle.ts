// Makes both release bundles as Gradle and Xcode do, and checks what is in them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertFeedUrl } from './assertFeedUrl';
import { findForbiddenModules } from './forbiddenModules';

const MAX_BYTECODE_BYTES = 4_500_000;
const APP_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);
const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'out');
const HERMESC_BY_OS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  HERMESC_BY_OS[process.platform] ?? 'linux64-bin/hermesc',
);

const formatMegabytes = (byteCount: number): string =>
  `${(byteCount / 1_000_000).toFixed(2)} MB`;

const runCommand = (executable: string, args: string[]): void => {
  execFileSync(executable, args, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};

const createBundle = (platform: string): string => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCommand(process.execPath, [
    path.join(MODULES_DIRECTORY, 'react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  return bundlePath;
};

const assertReleaseModules = (bundlePath: string): void => {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const forbiddenModules = findForbiddenModules(
    sources.map(source => path.relative(REPOSITORY_DIRECTORY, source)),
  );
  if (forbiddenModules.length > 0) {
    throw new Error(
      `${bundlePath} must not contain:\n${forbiddenModules.join('\n')}`,
    );
  }
};

const compileBytecode = (bundlePath: string): string => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
};

const bundlePlatform = (platform: string): void => {
  const bundlePath = createBundle(platform);
  assertReleaseModules(bundlePath);
  const { size } = statSync(compileBytecode(bundlePath));
  const isTooLarge = size > MAX_BYTECODE_BYTES;
  const limit = formatMegabytes(MAX_BYTECODE_BYTES);
  const verdict = `${isTooLarge ? 'over' : 'within'} the limit of ${limit}`;
  console.log(`${platform}: ${formatMegabytes(size)} of bytecode, ${verdict}`);
  if (isTooLarge) {
    process.exitCode = 1;
  }
};

try {
  assertFeedUrl(process.env.FEED_URL);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  ['android', 'ios'].forEach(bundlePlatform);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
