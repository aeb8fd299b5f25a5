import { addWeeks, buildRecord, DAY_MS, PATHOGENS } from '@tidemark/core';
import { createEmitter } from '../../src/runtime/emitter';
import { AUSTRIA, BAVARIA, BERLIN } from './places';
import { buildSnapshots, NEWEST_WEEK_END, START_TIME } from './snapshots';

const REGIONS = [BAVARIA, BERLIN, AUSTRIA].map(region => ({
  ...region,
  localName: region.name.de ?? region.name.en,
  country: region.id.slice(0, 2),
  hasWastewater: false,
  coverage: buildRecord(PATHOGENS, () => ({
    status: 'current',
    inputs: ['official'],
  })),
}));

/**
 * Serves `scores`, whose first week is published before START_TIME and each
 * further one a week later, as far as `serverTime` has reached.
 */
export const createFixedFeed = (scoresByRegion = {}) => {
  let serverTimes = createEmitter();
  const quietScores = buildRecord(PATHOGENS, () => Array(20).fill(10));
  const scores = {
    'DE-BY': { ...quietScores, ...scoresByRegion['DE-BY'] },
    'DE-BE': { ...quietScores, ...scoresByRegion['DE-BE'] },
    AT: { flu: [{ official: 60, wastewater: null, underreport: 40 }] },
  };

  const listSeries = regionId =>
    Object.entries(scores[regionId] ?? {}).map(([pathogen, allWeeks]) => {
      const weeks = allWeeks.slice(
        0,
        1 + Math.floor((feed.serverTime - START_TIME) / (7 * DAY_MS)),
      );
      return buildSnapshots(weeks, {
        regionId,
        pathogen,
        lastWeekEnd: addWeeks(NEWEST_WEEK_END, weeks.length - 1),
        updateTime: feed.serverTime,
      });
    });

  const listLevelChanges = regionId =>
    listSeries(regionId).flatMap(snapshots =>
      snapshots
        .map(({ pathogen, date, confirmedLevel }, index) => ({
          id: `${regionId}.${pathogen}.${date}`,
          regionId,
          pathogen,
          date,
          fromLevel: snapshots[index - 1]?.confirmedLevel ?? 'low',
          toLevel: confirmedLevel,
          confirmedAt: new Date(START_TIME + index * 7 * DAY_MS).toISOString(),
        }))
        .filter(change => change.fromLevel !== change.toLevel)
        .reverse(),
    );

  const sendResponse = async (request, body) => {
    feed.requests.push(request);
    await feed.beforeResponse(request);
    if (feed.isOffline) {
      throw new Error('Network request failed');
    }
    serverTimes.emit(feed.serverTime);
    return body;
  };

  const feed = {
    serverTime: START_TIME,
    isOffline: false,
    requests: [],
    /** A test replaces these to delay a response or to alter each snapshot. */
    beforeResponse: async _request => {},
    mapSnapshot: snapshot => snapshot,

    getRegions: () => sendResponse('regions', REGIONS),
    getSnapshots: regionId =>
      sendResponse(
        `${regionId}/snapshots`,
        listSeries(regionId).flat().map(feed.mapSnapshot),
      ),
    getLevelChanges: regionId =>
      sendResponse(`${regionId}/alerts`, listLevelChanges(regionId)),
    getOutbreaks: () =>
      sendResponse('outbreaks', { items: [], nextCursor: null }),
    getSources: () =>
      sendResponse('sources', [
        {
          id: 'cases',
          name: 'Test cases',
          publisher: 'Test publisher',
          link: 'https://example.org',
          licence: 'CC0',
          licenceLink: null,
          credit: 'Test credit',
        },
      ]),
    onServerTime: listener => serverTimes.subscribe(listener),
    /** An ended process must stop reacting to responses. */
    disconnectListeners: () => {
      serverTimes = createEmitter();
    },
  };
  return feed;
};
