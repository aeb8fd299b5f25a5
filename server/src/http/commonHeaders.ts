import type { Clock } from '../clock';

// Constants, because @fastify/helmet rebuilds its middleware on every request.
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** The headers of every response. Phones take `date` as the server's time. */
export const createCommonHeaders = (clock: Clock) => {
  let formattedSecond: number | undefined;
  const headers = { ...SECURITY_HEADERS, date: '' };
  return (): Record<string, string> => {
    const second = Math.floor(clock() / 1000);
    if (second !== formattedSecond) {
      formattedSecond = second;
      headers.date = new Date(second * 1000).toUTCString();
    }
    return headers;
  };
};
