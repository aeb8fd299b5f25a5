import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { DevMode } from './modes';

const MAX_ADVANCE_DAYS = 400;

const clockRequestSchema = z.object({
  advanceDays: z.int().min(0).max(MAX_ADVANCE_DAYS),
});

/** The routes behind the preview's dev panel. */
export const addDevRoutes = (
  api: FastifyInstance,
  mode: DevMode,
  advanceClock: (dayCount: number) => Promise<void>,
): void => {
  const hiddenFromDocs = { schema: { hide: true } };
  const getSession = () => ({
    mode: mode.name,
    storageKey: mode.storageKey,
    now: mode.clock(),
  });

  api.get('/dev/session', hiddenFromDocs, getSession);

  api.post('/dev/clock', hiddenFromDocs, async (request, reply) => {
    if (mode.name === 'live') {
      return reply
        .code(409)
        .send({ message: 'The clock cannot be advanced when SOURCES=live' });
    }
    const body = clockRequestSchema.safeParse(request.body);
    if (!body.success) {
      return reply.code(400).send({
        message: `advanceDays must be an integer from 0 to ${MAX_ADVANCE_DAYS}`,
      });
    }
    await advanceClock(body.data.advanceDays);
    return getSession();
  });
};
