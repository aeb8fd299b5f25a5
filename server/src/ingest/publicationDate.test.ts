import { addDays } from '@tidemark/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPublicationDate } from './publicationDate';

const PERIOD_END = '2026-01-18';

test.each([
  ['a first import', null, '2026-02-10', '2026-01-22'],
  ['a first import before the usual day', null, '2026-01-20', '2026-01-20'],
  ['a check earlier that day', '2026-01-27', '2026-01-27', '2026-01-27'],
  ['a check the day before', '2026-01-26', '2026-01-27', '2026-01-27'],
  ['a gap around the usual day', '2026-01-10', '2026-02-10', '2026-01-22'],
  ['a gap after the usual day', '2026-01-25', '2026-02-10', '2026-01-25'],
  ['a gap before the usual day', '2026-01-10', '2026-01-20', '2026-01-20'],
])('dates a week after %s', (_, lastSuccessOn, firstSeenOn, expected) => {
  const window = { lagDays: 4, lastSuccessOn, firstSeenOn };
  expect(getPublicationDate(PERIOD_END, window)).toBe(expected);
});

test('the date lies between the last check and the first sighting', () => {
  fc.assert(
    fc.property(
      fc.nat(14),
      fc.nat(60),
      fc.nat(90),
      (lagDays, delayDays, gapDays) => {
        const firstSeenOn = addDays(PERIOD_END, 1 + delayDays);
        const lastSuccessOn = addDays(firstSeenOn, -gapDays);
        const date = getPublicationDate(PERIOD_END, {
          lagDays,
          lastSuccessOn,
          firstSeenOn,
        });
        expect(date >= lastSuccessOn && date <= firstSeenOn).toBe(true);
      },
    ),
  );
});
