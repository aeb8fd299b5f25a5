import { findForbiddenModules } from './forbiddenModules';

test.each([
  'app/dev/pretendStore.ts',
  'app\\dev\\pretendStore.ts',
  'app/test/native/libraryStubs.ts',
  'core/src/levels.test.ts',
  'server/src/config.ts',
  'node_modules/react-native-web/dist/index.js',
])('forbids %s', modulePath => {
  expect(findForbiddenModules([modulePath])).toHaveLength(1);
});

test.each([
  'app/index.js',
  'app/src/types/device.types.ts',
  'core/src/levels.ts',
  'node_modules/react-native-webview/src/index.ts',
])('allows %s', modulePath => {
  expect(findForbiddenModules([modulePath])).toEqual([]);
});
