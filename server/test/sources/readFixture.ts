import { Readable } from 'node:stream';
import { NotFoundError } from '../../src/sources/errors';
import { createSources } from '../../src/sources/registry';

export const ALL_SOURCES = createSources({ includeFluNet: true });

/** `reply` is the body of every URL, or a function of the URL; none is a 404. */
export const createTestContext = (reply?, overrides = {}) => {
  const requests = [];
  const droppedRows = [];
  const context = {
    download: async (url, options) => {
      requests.push({ url, ...options });
      const body = typeof reply === 'function' ? reply(url) : reply;
      if (body === undefined) {
        throw new NotFoundError(url);
      }
      return body instanceof Readable
        ? body
        : Readable.from([Buffer.from(body)]);
    },
    today: '2027-01-15',
    storedPeriodEnds: new Set(),
    reportDroppedRow: reason => droppedRows.push(reason),
    ...overrides,
  };
  return { context, requests, droppedRows };
};

export const formatValue = ({ value, testCount }) => {
  const rounded = Number(value.toPrecision(12));
  return testCount === undefined ? rounded : `${rounded}% of ${testCount}`;
};

/** `values` is keyed by "regionId metric periodEnd". */
export const readFixture = async (sourceId, reply, overrides?) => {
  const { context, ...log } = createTestContext(reply, overrides);
  const observations = await ALL_SOURCES.find(({ id }) => id === sourceId).read(
    context,
  );
  const values = Object.fromEntries(
    observations.map(row => [
      `${row.regionId} ${row.metric} ${row.periodEnd}`,
      formatValue(row),
    ]),
  );
  return { observations, values, ...log };
};

export const joinLines = (lines: string[]) => `${lines.join('\n')}\n`;
