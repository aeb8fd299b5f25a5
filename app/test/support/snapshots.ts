import {
  addDays,
  addWeeks,
  applyHysteresis,
  computeBaseScore,
  getLevel,
  INPUT_KINDS,
} from '@tidemark/core';

/** Friday, 13:00 in the tests' time zone. */
export const START_TIME = Date.parse('2027-01-08T00:00:00Z');
export const TODAY = '2027-01-08';
export const NEWEST_WEEK_END = '2027-01-03';

const PUBLICATION_LAG_DAYS = 4;

/**
 * One snapshot per entry of `weeks`, ending with `lastWeekEnd`. An entry is an
 * official score, an object of input scores, or null for a missing week.
 */
export const buildSnapshots = (
  weeks,
  {
    regionId = 'DE-BY',
    pathogen = 'flu',
    lastWeekEnd = NEWEST_WEEK_END,
    updateTime = START_TIME,
  } = {},
) => {
  let state;
  return weeks.flatMap((week, index) => {
    if (week === null) {
      return [];
    }
    const date = addWeeks(lastWeekEnd, index + 1 - weeks.length);
    const scores = {
      official: null,
      wastewater: null,
      underreport: null,
      ...(typeof week === 'number' ? { official: week } : week),
    };
    const baseScore = computeBaseScore(scores);
    state = applyHysteresis(state, date, getLevel(baseScore));
    return {
      ...state,
      regionId,
      pathogen,
      officialScore: scores.official,
      wastewaterScore: scores.wastewater,
      underreportScore: scores.underreport,
      baseScore,
      baseLevel: getLevel(baseScore),
      sourceDates: Object.fromEntries(
        INPUT_KINDS.filter(kind => scores[kind] !== null).map(kind => [
          kind,
          addDays(date, PUBLICATION_LAG_DAYS),
        ]),
      ),
      updatedAt: new Date(updateTime).toISOString(),
      trend: 'steady',
    };
  });
};
