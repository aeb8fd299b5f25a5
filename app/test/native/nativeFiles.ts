import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');
export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_WIDGET = `${ANDROID_MAIN}/java/app/tidemark/widget`;

const BUILD_OUTPUT_PATTERN = /^(\..*|build|Pods|DerivedData|xcuserdata)$/;

/** Paths here are relative to app/. */
export const readText = (file: string): string =>
  readFileSync(path.resolve(APP_DIRECTORY, file), 'utf8');

export const readPlist = (file: string) => plist.parse(readText(file));

export const listFiles = (directory: string, pattern = /./): string[] =>
  readdirSync(path.resolve(APP_DIRECTORY, directory), { withFileTypes: true })
    .filter(entry => !BUILD_OUTPUT_PATTERN.test(entry.name))
    .flatMap(entry => {
      const file = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(file) : [file];
    })
    .filter(file => pattern.test(file));

/** The distinct values of the first capture group, sorted. Throws on none. */
export const findCaptures = (text: string, pattern: RegExp): string[] => {
  const captures = [...text.matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return [...new Set(captures)].sort();
};

export const concatenateFiles = (directory: string, pattern: RegExp): string =>
  listFiles(directory, pattern).map(readText).join('\n');
