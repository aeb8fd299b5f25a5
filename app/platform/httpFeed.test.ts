import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpFeed } from './httpFeed';

const SERVER_DATE = 'Fri, 08 Jan 2027 10:00:00 GMT';
const LEVEL_CHANGE = {
  id: '1',
  regionId: 'DE-BY',
  pathogen: 'flu',
  date: '2027-01-03',
  fromLevel: 'moderate',
  toLevel: 'high',
  confirmedAt: '2027-01-07T08:00:00Z',
};

let server;

const startFeed = async ({ status = 200, body = '[]', isHanging = false }) => {
  const requestUrls = [];
  server = createServer((request, response) => {
    requestUrls.push(request.url);
    if (!isHanging) {
      response.writeHead(status, { Date: SERVER_DATE }).end(body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const feed = createHttpFeed(`http://127.0.0.1:${server.address().port}/`);
  const serverTimes = [];
  feed.onServerTime(time => serverTimes.push(time));
  return { feed, requestUrls, serverTimes };
};

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('returns a body that matches the contract', async () => {
  const { feed } = await startFeed({ body: JSON.stringify([LEVEL_CHANGE]) });
  expect(await feed.getLevelChanges('DE-BY')).toEqual([LEVEL_CHANGE]);
});

test('ignores a field that a newer server adds', async () => {
  const body = JSON.stringify([{ ...LEVEL_CHANGE, addedLater: true }]);
  const { feed } = await startFeed({ body });
  expect(await feed.getLevelChanges('DE-BY')).toEqual([LEVEL_CHANGE]);
});

test.each([
  ['getRegions', [], '/v1/regions'],
  ['getSources', [], '/v1/sources'],
  ['getSnapshots', ['DE-BY', 12], '/v1/regions/DE-BY/snapshots?weeks=12'],
  ['getLevelChanges', ['DE/x?'], '/v1/regions/DE%2Fx%3F/alerts'],
])('%s(%p) requests %s', async (method, args, expectedUrl) => {
  const { feed, requestUrls } = await startFeed({});
  await feed[method](...args);
  expect(requestUrls).toEqual([expectedUrl]);
});

test.each([
  [null, null, '/v1/outbreaks'],
  ['rsv', 'a&b', '/v1/outbreaks?pathogen=rsv&cursor=a%26b'],
])(
  'getOutbreaks(%p, %p) requests %s',
  async (pathogen, cursor, expectedUrl) => {
    const body = '{"items":[],"nextCursor":null}';
    const { feed, requestUrls } = await startFeed({ body });
    await feed.getOutbreaks(pathogen, cursor);
    expect(requestUrls).toEqual([expectedUrl]);
  },
);

test("reports the Date header as the server's time", async () => {
  const { feed, serverTimes } = await startFeed({});
  await feed.getRegions();
  expect(serverTimes).toEqual([Date.UTC(2027, 0, 8, 10)]);
});

test('a 404 for a region resolves to no snapshots', async () => {
  const { feed } = await startFeed({ status: 404, body: '{"message":"No"}' });
  expect(await feed.getSnapshots('ZZ', 12)).toEqual([]);
});

test("a proxy's 404 page rejects, so the cache is kept", async () => {
  const { feed } = await startFeed({ status: 404, body: '<h1>Not found</h1>' });
  await expect(feed.getSnapshots('DE', 12)).rejects.toThrow('404');
});

test('a 503 rejects', async () => {
  const { feed } = await startFeed({ status: 503 });
  await expect(feed.getSnapshots('DE', 12)).rejects.toThrow('503');
});

test("a captive portal's page rejects and reports no time", async () => {
  const { feed, serverTimes } = await startFeed({ body: '<h1>Log in</h1>' });
  await expect(feed.getSnapshots('DE', 12)).rejects.toThrow();
  expect(serverTimes).toEqual([]);
});

test('a request rejects after 10 seconds', async () => {
  const { feed } = await startFeed({ isHanging: true });
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
  });
  const request = feed.getRegions();
  await once(server, 'request');
  jest.advanceTimersByTime(10_000);
  await expect(request).rejects.toThrow('timeout');
});
