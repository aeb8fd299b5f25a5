import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  ANDROID_WIDGET,
  APP_DIRECTORY,
  concatenateFiles,
  findCaptures,
  readText,
} from './nativeFiles';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tidemark-codegen-'));
const objectiveCModule = readText('ios/Tidemark/WidgetStorageModule.mm');

const listObjectiveCMethods = source =>
  findCaptures(source.replace(/\s+/g, ' '), /- \(void\)([^;{]+\)reject)\b/g);

beforeAll(() => {
  execFileSync(
    process.execPath,
    [
      '../node_modules/react-native/cli.js',
      'codegen',
      `--outputPath=${outputDirectory}`,
    ],
    { cwd: APP_DIRECTORY },
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the Kotlin module overrides the generated methods', () => {
  const javaSpec = concatenateFiles(
    `${outputDirectory}/android/app/build/generated`,
    /\/NativeWidgetStorageSpec\.java$/,
  );
  const expectedMethods = findCaptures(javaSpec, /abstract void (.+);/g).map(
    method => method.replace(/(\w+) (\w+)/g, '$2: $1'),
  );
  const kotlinModule = readText(`${ANDROID_WIDGET}/WidgetStorageModule.kt`);
  expect(findCaptures(kotlinModule, /override fun (.+) \{/g)).toEqual(
    expectedMethods,
  );
});

test('the Objective-C module implements the generated protocol', () => {
  const header = concatenateFiles(
    `${outputDirectory}/build/generated/ios`,
    /\/TidemarkSpec\.h$/,
  );
  expect(listObjectiveCMethods(objectiveCModule)).toEqual(
    listObjectiveCMethods(header),
  );
});

test('the iOS module provider names the Objective-C class', () => {
  expect(findCaptures(objectiveCModule, /@implementation (\w+)/g)).toEqual(
    Object.values(codegenConfig.ios.modulesProvider),
  );
});
