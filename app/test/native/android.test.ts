import { existsSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@tidemark/core';
import { name as appName } from '../../app.json';
import {
  ANDROID_MAIN,
  APP_DIRECTORY,
  concatenateFiles,
  findCaptures,
  listFiles,
  readText,
} from './nativeFiles';

const RESOURCES = `${ANDROID_MAIN}/res`;
const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
const kotlinSource = concatenateFiles(ANDROID_MAIN, /\.kt$/);
const xmlSource = concatenateFiles(ANDROID_MAIN, /\.xml$/);

/** Each is `type/name`. */
const definedResources = [
  ...listFiles(RESOURCES).map(file =>
    file.replace(/^.*\/res\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2'),
  ),
  ...findCaptures(
    concatenateFiles(`${RESOURCES}/values`, /\.xml$/),
    /<(\w+ name="\w+)"/g,
  ).map(tag => tag.replace(' name="', '/')),
  ...findCaptures(xmlSource, /@\+(id\/\w+)/g),
];

const findUndefinedResources = references =>
  references.filter(reference => !definedResources.includes(reference));

test('every resource named in XML exists', () => {
  const references = findCaptures(xmlSource, /@([a-z]+\/\w+)/g);
  expect(findUndefinedResources(references)).toEqual([]);
});

test('every resource named in Kotlin exists', () => {
  const references = findCaptures(kotlinSource, /[^.]\bR\.(\w+\.\w+)/g).map(
    reference => reference.replace('.', '/'),
  );
  expect(findUndefinedResources(references)).toEqual([]);
});

test("the notifier's icon exists", () => {
  const [iconName] = findCaptures(
    readText('platform/notifeeNotifier.ts'),
    /ANDROID_ICON_NAME = '(\w+)'/g,
  );
  expect(definedResources).toContain(`drawable/${iconName}`);
});

test.each(findCaptures(manifest, /android:name="(\.[\w.]+)"/g))(
  "the manifest's class %s exists",
  relativeName => {
    const segments = `app.tidemark${relativeName}`.split('.');
    const className = segments.pop();
    const packageSource = listFiles(ANDROID_MAIN, /\.kt$/)
      .map(readText)
      .filter(source => source.startsWith(`package ${segments.join('.')}\n`))
      .join('\n');
    expect(findCaptures(packageSource, /^class (\w+)/gm)).toContain(className);
  },
);

test('every path named in Gradle exists', () => {
  const paths = findCaptures(
    concatenateFiles('android', /\.gradle$/),
    /"(?:\$rootDir\/)?(\.\.\/[^"%]+)/g,
  );
  const missingPaths = paths.filter(
    file => !existsSync(path.join(APP_DIRECTORY, 'android', file)),
  );
  expect(missingPaths).toEqual([]);
});

test('the activity starts the registered component', () => {
  expect(kotlinSource).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('a debug build loads the phone dev entry', () => {
  const [entry] = findCaptures(kotlinSource, /jsMainModulePath = "(.+)"/g);
  expect(listFiles('dev/phone')).toContain(`${entry}.tsx`);
});

test('widget layouts use only views that RemoteViews can inflate', () => {
  const layouts = concatenateFiles(`${RESOURCES}/layout`, /\.xml$/);
  expect(['FrameLayout', 'ImageView', 'LinearLayout', 'TextView']).toEqual(
    expect.arrayContaining(findCaptures(layouts, /<([\w.]+)/g)),
  );
});

test('the manifest requests only the network and notifications', () => {
  expect(findCaptures(manifest, /"android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

test('backups are off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

test('a device transfer excludes the database and the widget storage', () => {
  const [rules] = findCaptures(
    readText(`${RESOURCES}/xml/data_extraction_rules.xml`),
    /<device-transfer>(.*)<\/device-transfer>/gs,
  );
  expect(findCaptures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
    expect.arrayContaining(['database', 'sharedpref']),
  );
});

test("the locale config lists the app's languages", () => {
  const config = readText(`${RESOURCES}/xml/locale_config.xml`);
  expect(findCaptures(config, /android:name="(.+?)"/g)).toEqual(
    [...LANGUAGES].sort(),
  );
});

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'every string is translated into %s',
  language => {
    const listStringNames = directory =>
      findCaptures(
        readText(`${RESOURCES}/${directory}/strings.xml`),
        /<string name="(\w+)">/g,
      );
    const qualifier = language.replace(/^(\w+)-(\w+)$/, 'b+$1+$2');
    expect(listStringNames(`values-${qualifier}`)).toEqual(
      listStringNames('values'),
    );
  },
);
