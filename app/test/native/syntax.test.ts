import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { listFiles, readPlist, readText } from './nativeFiles';

registerDynamicLanguage({ kotlin, swift });

// The parser represents a missing token as an empty leaf.
const listErrorLines = node =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node.range().start.line + 1]
    : node.children().flatMap(listErrorLines);

const findErrorLines = (language, source) =>
  listErrorLines(parse(language, source).root());

const PLIST_FILES = listFiles('ios', /\.(plist|entitlements|xcprivacy)$/);

test.each([
  ['kotlin', 'fun run() { print(1 }'],
  ['swift', 'func run() { print(1 }'],
])('the %s check detects a missing bracket', (language, source) => {
  expect(findErrorLines(language, source)).not.toEqual([]);
});

test.each(listFiles('android', /\.kt$/))('%s is valid Kotlin', file => {
  expect(findErrorLines('kotlin', readText(file))).toEqual([]);
});

test.each(listFiles('ios', /\.swift$/))('%s is valid Swift', file => {
  expect(findErrorLines('swift', readText(file))).toEqual([]);
});

test.each([
  ...listFiles('android', /\.xml$/),
  ...listFiles('ios', /\.xcscheme$/),
  ...PLIST_FILES,
])('%s is well-formed XML', file => {
  expect(XMLValidator.validate(readText(file))).toBe(true);
});

test.each(PLIST_FILES)('%s is a property list', file => {
  expect(Object.keys(readPlist(file))).not.toEqual([]);
});
