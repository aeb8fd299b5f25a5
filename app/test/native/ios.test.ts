/** @jest-environment node */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { LANGUAGES } from '@tidemark/core';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  APP_DIRECTORY,
  concatenateFiles,
  findCaptures,
  listFiles,
  readPlist,
  readText,
} from './nativeFiles';

const PROJECT_FILE = 'ios/Tidemark.xcodeproj/project.pbxproj';
const POD_FONTS =
  '../node_modules/@react-native-vector-icons/material-icons/fonts';

const project = XcodeProject.open(path.join(APP_DIRECTORY, PROJECT_FILE));
const [appTarget, widgetTarget] = project.rootObject.props.targets;
const appInfo = readPlist('ios/Tidemark/Info.plist');
const swiftSource = concatenateFiles('ios', /\.swift$/);

const listBuildSettings = owner =>
  owner.props.buildConfigurationList.props.buildConfigurations.map(
    configuration => configuration.props.buildSettings,
  );

const listPhaseReferences = (target, isa) =>
  target.props.buildPhases
    .find(phase => phase.props.isa === isa)
    .props.files.map(file => file.props.fileRef);

const listPhaseFiles = (target, isa) =>
  listPhaseReferences(target, isa)
    .map(reference => path.relative(APP_DIRECTORY, reference.getRealPath()))
    .sort();

test('every object id in the project and its scheme is defined', () => {
  const referencedIds = findCaptures(
    concatenateFiles('ios/Tidemark.xcodeproj', /\.(pbxproj|xcscheme)$/),
    /\b([0-9A-F]{24})\b/g,
  );
  expect(referencedIds.filter(id => !project.has(id))).toEqual([]);
});

describe.each([
  ['Tidemark', appTarget],
  ['TidemarkWidget', widgetTarget],
])('the %s target', (name, target) => {
  const resources = listPhaseFiles(target, 'PBXResourcesBuildPhase');

  test('compiles its own and the shared sources', () => {
    const sources = [`ios/${name}`, 'ios/Shared'].flatMap(directory =>
      listFiles(directory, /\.(swift|mm)$/),
    );
    expect(listPhaseFiles(target, 'PBXSourcesBuildPhase')).toEqual(
      sources.sort(),
    );
  });

  test('copies only resources that exist', () => {
    expect(
      resources.filter(file => !existsSync(path.join(APP_DIRECTORY, file))),
    ).toEqual([]);
  });

  test('bundles every font that it registers', () => {
    const fileNames = [...resources, ...listFiles(POD_FONTS)].map(file =>
      path.basename(file),
    );
    expect(fileNames).toEqual(
      expect.arrayContaining(readPlist(`ios/${name}/Info.plist`).UIAppFonts),
    );
  });

  test.each(listBuildSettings(target))(
    'is entitled to the shared App Group in configuration %#',
    ({ CODE_SIGN_ENTITLEMENTS, INFOPLIST_FILE }) => {
      const { AppGroupIdentifier } = readPlist(`ios/${INFOPLIST_FILE}`);
      expect(AppGroupIdentifier).toBe(appInfo.AppGroupIdentifier);
      expect(readPlist(`ios/${CODE_SIGN_ENTITLEMENTS}`)).toEqual({
        'com.apple.security.application-groups': [AppGroupIdentifier],
      });
    },
  );
});

test('the app embeds the widget extension', () => {
  const [embedded] = listPhaseReferences(appTarget, 'PBXCopyFilesBuildPhase');
  expect(embedded.uuid).toBe(widgetTarget.props.productReference.uuid);
});

test('the app builds the widget extension first', () => {
  const [dependency] = appTarget.props.dependencies;
  expect(dependency.props.target.uuid).toBe(widgetTarget.uuid);
});

test("the marketing version is package.json's", () => {
  expect(
    findCaptures(readText(PROJECT_FILE), /MARKETING_VERSION = (.+);/g),
  ).toEqual([version]);
});

test('the scene delegate in Info.plist exists', () => {
  const [className] = findCaptures(
    JSON.stringify(appInfo),
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );
  expect(swiftSource).toContain(`class ${className}:`);
});

test('the app starts the registered component', () => {
  expect(swiftSource).toContain(`withModuleName: "${appName}"`);
});

test('a debug build loads the phone dev entry', () => {
  const [entry] = findCaptures(swiftSource, /forBundleRoot: "(.+?)"/g);
  expect(listFiles('dev/phone')).toContain(`${entry}.tsx`);
});

test('only the debug configuration overrides the entry file', () => {
  expect(
    listBuildSettings(appTarget).map(settings => settings.ENTRY_FILE),
  ).toEqual(['dev/phone/index.tsx', undefined]);
});

test('every asset named in Swift or the launch screen exists', () => {
  const assetNames = findCaptures(
    listFiles('ios').join('\n'),
    /(\w+)\.(?:image|color)set/g,
  );
  expect(assetNames).toEqual(
    expect.arrayContaining([
      ...findCaptures(swiftSource, /(?:Image\(|named: )"(\w+)"/g),
      ...Object.values(appInfo.UILaunchScreen),
    ]),
  );
});

test.each(listFiles('ios', /Contents\.json$/))(
  'every image in %s exists',
  file => {
    const { images = [] } = JSON.parse(readText(file));
    const directory = path.join(APP_DIRECTORY, path.dirname(file));
    expect(
      images.filter(
        ({ filename }) =>
          filename && !existsSync(path.join(directory, filename)),
      ),
    ).toEqual([]);
  },
);

test("Info.plist lists the app's languages", () => {
  expect(appInfo.CFBundleLocalizations).toEqual(LANGUAGES);
});

test.each(findCaptures(swiftSource, /"(widget_\w+)"/g))(
  'the string %s is in every language',
  key => {
    const { strings } = JSON.parse(
      readText('ios/TidemarkWidget/Localizable.xcstrings'),
    );
    expect(Object.keys(strings[key].localizations).sort()).toEqual(
      [...LANGUAGES].sort(),
    );
  },
);
