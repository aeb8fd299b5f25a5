export interface DevSession {
  mode: 'sample' | 'recorded' | 'live';
  /** Keeps each mode's and each replay date's storage apart. */
  storageKey: string;
  /** The dev server's clock, in epoch ms. */
  now: number;
}

const requestSession = async (
  url: string,
  options?: RequestInit,
): Promise<DevSession> => {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`HTTP ${response.status} for ${url}`);
  }
  return response.json();
};

export const fetchDevSession = (serverUrl: string) =>
  requestSession(`${serverUrl}/dev/session`);

export const advanceServerClock = (serverUrl: string, advanceDays: number) =>
  requestSession(`${serverUrl}/dev/clock`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ advanceDays }),
  });
