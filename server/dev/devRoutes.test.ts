import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { addDevRoutes } from './devRoutes';

const postClock = async (modeName: string, advanceDays: unknown) => {
  const api = Fastify();
  const advanceClock = vi.fn();
  addDevRoutes(
    api,
    { name: modeName, storageKey: modeName, clock: () => 42 },
    advanceClock,
  );
  const response = await api.inject({
    method: 'POST',
    url: '/dev/clock',
    body: { advanceDays },
  });
  return { response, advanceClock };
};

test('advancing the clock answers with the session', async () => {
  const { response } = await postClock('sample', 7);
  expect(response.json()).toEqual({
    mode: 'sample',
    storageKey: 'sample',
    now: 42,
  });
});

test.each([
  ['live', 7, 409],
  ['sample', -1, 400],
  ['sample', '7', 400],
])(
  '%s mode refuses advanceDays %j with %i',
  async (modeName, advanceDays, expectedStatus) => {
    const { response, advanceClock } = await postClock(modeName, advanceDays);
    expect(response.statusCode).toBe(expectedStatus);
    expect(advanceClock).not.toHaveBeenCalled();
  },
);
