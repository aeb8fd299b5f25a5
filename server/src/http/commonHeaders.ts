import type { Clock } from '../clock';

// Constants, because @fastify/helmet rebuilds its middleware on every request.
export const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** Phones take the Date header as the server's time, so it follows `clock`. */
export const createDateHeader = (clock: Clock): (() => string) => {
  let formattedSecond: number | undefined;
  let header = '';
  return () => {
    const second = Math.floor(clock() / 1000);
    if (second !== formattedSecond) {
      formattedSecond = second;
      header = new Date(second * 1000).toUTCString();
    }
    return header;
  };
};
