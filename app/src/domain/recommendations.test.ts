import fc from 'fast-check';
import { buildSnapshots, TODAY } from '../../test/support/snapshots';
import { assessRisks } from './personalRisk';
import { AGE_BANDS, CONDITIONS, EMPTY_PROFILE } from './profile';
import {
  listHelpRecommendations,
  listRecommendations,
  pickTopRecommendations,
} from './recommendations';

const listForFlu = (fluScore, overrides = {}, today = TODAY) => {
  const profile = { ...EMPTY_PROFILE, ...overrides };
  return listRecommendations(
    profile,
    assessRisks(buildSnapshots([fluScore]), profile, today),
    today,
  );
};
const includesId = (recommendations, expectedId) =>
  recommendations.some(({ id }) => id === expectedId);

describe('recommendations', () => {
  it.each([
    ['maskCrowds', 49, {}, false],
    ['maskCrowds', 50, {}, true],
    ['maskCrowds', 40, { ageBand: '60-74' }, true],
    ['maskCrowds', 90, { ageBand: '0-4' }, false],
    ['pregnancyVaccines', 10, { conditions: ['heart'] }, false],
    ['pregnancyVaccines', 10, { conditions: ['pregnancy'] }, true],
    ['fluAtHome', 60, { conditions: ['heart'] }, false],
    ['smokeFreeBaby', 10, { ageBand: '5-17' }, false],
    ['covidTest', 90, { ageBand: '75+' }, false],
  ])('%s at flu %d for %j is listed: %s', (id, fluScore, profile, expected) => {
    expect(includesId(listForFlu(fluScore, profile), id)).toBe(expected);
  });

  it.each([
    ['2027-02-04', true],
    ['2027-02-05', false],
  ])(
    'on %s follows the level last known on 7 January: %s',
    (today, expected) => {
      expect(includesId(listForFlu(60, {}, today), 'maskCrowds')).toBe(
        expected,
      );
    },
  );

  it('always has a top three on different topics, and the emergency advice', () => {
    const anyProfile = fc.record({
      ageBand: fc.constantFrom(null, ...AGE_BANDS),
      conditions: fc.subarray([...CONDITIONS]),
    });
    fc.assert(
      fc.property(fc.option(fc.nat(100)), anyProfile, (fluScore, profile) => {
        const topics = pickTopRecommendations(
          listForFlu(fluScore, profile),
        ).map(({ icon }) => icon);
        expect(new Set(topics).size).toBe(3);
        expect(listHelpRecommendations(profile)[0].id).toBe('helpEmergency');
      }),
    );
  });
});
