import { createTopicPush } from './topicPush';

const CHANGES_NEWEST_FIRST = [
  { pathogen: 'flu', toLevel: 'high', confirmedAt: '2027-01-07T08:00:00Z' },
  { pathogen: 'rsv', toLevel: 'low', confirmedAt: '2027-01-06T08:00:00Z' },
  { pathogen: 'flu', toLevel: 'moderate', confirmedAt: '2026-12-10T08:00:00Z' },
];

const createPush = (permission = 'granted') => {
  const feed = { getLevelChanges: jest.fn(async () => CHANGES_NEWEST_FIRST) };
  const notifier = { getPermission: async () => permission };
  const push = createTopicPush({ feed, notifier });
  const messages = [];
  push.onMessage(message => messages.push(message));
  return { push, feed, messages };
};

test("emits only a subscribed topic's newest change", async () => {
  const { push, messages } = createPush();
  await push.subscribe('DE-BY', ['flu', 'covid']);
  await push.poll();
  expect(messages).toEqual([
    {
      regionId: 'DE-BY',
      pathogen: 'flu',
      level: 'high',
      confirmedAt: '2027-01-07T08:00:00Z',
    },
  ]);
});

test('requests each subscribed region once', async () => {
  const { push, feed } = createPush();
  await push.subscribe('DE-BY', ['flu', 'rsv']);
  await push.subscribe('FR', ['flu']);
  await push.poll();
  expect(feed.getLevelChanges.mock.calls).toEqual([['DE-BY'], ['FR']]);
});

test('stops requesting a region after its last topic is removed', async () => {
  const { push, feed } = createPush();
  await push.subscribe('FR', ['flu']);
  await push.unsubscribe('FR.flu');
  await push.poll();
  expect(feed.getLevelChanges).not.toHaveBeenCalled();
});

test('drops a topic that is removed during its request', async () => {
  const { push, messages } = createPush();
  await push.subscribe('FR', ['flu']);
  await Promise.all([push.poll(), push.unsubscribe('FR.flu')]);
  expect(messages).toEqual([]);
});

test('delivers the other regions before it reports a failure', async () => {
  const { push, feed, messages } = createPush();
  feed.getLevelChanges
    .mockRejectedValueOnce(new Error('503'))
    .mockImplementationOnce(
      () =>
        new Promise(resolve => setTimeout(resolve, 0, CHANGES_NEWEST_FIRST)),
    );
  await push.subscribe('DE', ['flu']);
  await push.subscribe('FR', ['flu']);
  await expect(push.poll()).rejects.toThrow('503');
  expect(messages).toMatchObject([{ regionId: 'FR' }]);
});

test('answers "denied" without permission and still delivers', async () => {
  const { push, messages } = createPush('denied');
  expect(await push.subscribe('FR', ['flu'])).toBe('denied');
  await push.poll();
  expect(messages).toHaveLength(1);
});
