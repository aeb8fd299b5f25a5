import { LEVELS, TRENDS } from '@tidemark/core';
import { parseDeepLink } from '../../src/domain/deepLink';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/palettes';
import { createOnboardedPhone } from '../support/testPhone';
import {
  ANDROID_MAIN,
  ANDROID_WIDGET,
  concatenateFiles,
  findCaptures,
  readText,
} from './nativeFiles';
import fixture from './widgetTimeline.json';

const TONES = [...LEVELS, 'noData'];
const kotlinSource = concatenateFiles(ANDROID_WIDGET, /\.kt$/);
const swiftSource = concatenateFiles('ios/TidemarkWidget', /\.swift$/);
const typeSource = readText('src/types/widget.types.ts');

const listKeysByType = timeline => ({
  Timeline: Object.keys(timeline).sort(),
  Entry: Object.keys(timeline.entries[0]).sort(),
  Row: Object.keys(timeline.entries[0].rows[0]).sort(),
});

/** The text after `heading`, up to the next blank line. */
const findDeclaration = (source, heading) =>
  source.split(heading)[1].split('\n\n')[0];

const listSwiftCases = name =>
  findCaptures(
    findDeclaration(swiftSource, `enum ${name}: String, Decodable`),
    /(?:case|,) (\w+)/g,
  );

test("the app publishes the fixture's keys", async () => {
  jest.useFakeTimers();
  const { widgetTimeline } = await createOnboardedPhone();
  jest.useRealTimers();
  expect(listKeysByType(widgetTimeline)).toEqual(listKeysByType(fixture));
});

describe.each(Object.entries(listKeysByType(fixture)))(
  'Widget%s',
  (typeName, expectedKeys) => {
    test("has the fixture's keys in Kotlin", () => {
      const parser = findDeclaration(kotlinSource, `fun parse${typeName}(`);
      expect(findCaptures(parser, /json\.\w+\("(\w+)"\)/g)).toEqual(
        expectedKeys,
      );
    });

    test("has the fixture's keys in Swift", () => {
      const struct = findDeclaration(swiftSource, `struct Widget${typeName}:`);
      expect(findCaptures(struct, /let (\w+):/g)).toEqual(expectedKeys);
    });
  },
);

test("both platforms accept the fixture's version", () => {
  expect(kotlinSource).toContain(`TIMELINE_VERSION = ${fixture.version}\n`);
  expect(swiftSource).toContain(`timelineVersion = ${fixture.version}\n`);
});

test('Swift decodes every state', () => {
  const [stateUnion] = findCaptures(typeSource, /state: (.+);/g);
  expect(listSwiftCases('EntryState')).toEqual(
    findCaptures(stateUnion, /'(\w+)'/g),
  );
});

test.each([
  ['Tone', TONES],
  ['Trend', TRENDS],
])('Swift decodes every %s', (name, values) => {
  expect(listSwiftCases(name)).toEqual([...values].sort());
});

test('Kotlin styles every level and trend', () => {
  expect(findCaptures(kotlinSource, /"(\w+)" ->/g)).toEqual(
    [...LEVELS, ...TRENDS].sort(),
  );
});

test.each([
  ['Android', kotlinSource],
  ['iOS', swiftSource],
])('a tap on %s links to Home', (_platform, source) => {
  const links = findCaptures(source, /"(tidemark:.+?)"/g).map(parseDeepLink);
  expect(links).toEqual([{ target: 'home' }]);
});

describe.each(TONES)("the %s tone has the theme's colours", tone => {
  const { fill, text } = LIGHT_PALETTE.levels[tone];
  const darkColors = DARK_PALETTE.levels[tone];
  const expectedColors = expect.arrayContaining(
    [fill, text, darkColors.fill, darkColors.text, darkColors.mark].map(color =>
      color.slice(1),
    ),
  );

  test('on Android', () => {
    const prefix = tone.replace(/[A-Z]/, '_$&').toLowerCase();
    const colors = findCaptures(
      concatenateFiles(ANDROID_MAIN, /colors\.xml$/),
      new RegExp(`"${prefix}_\\w+">#(\\w+)`, 'g'),
    );
    expect(colors).toEqual(expectedColors);
  });

  test('on iOS', () => {
    const cases = findCaptures(
      swiftSource,
      new RegExp(`case \\.${tone}:(.+)`, 'g'),
    );
    expect(findCaptures(cases.join(), /0x(\w+)/g)).toEqual(expectedColors);
  });
});
