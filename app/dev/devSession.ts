import axios from 'axios';

export interface DevSession {
  mode: 'sample' | 'recorded' | 'live';
  /** Keeps each mode's and each replay date's storage apart. */
  storageKey: string;
  /** The dev server's clock, in epoch ms. */
  now: number;
}

export const fetchDevSession = async (serverUrl: string) =>
  (await axios.get<DevSession>(`${serverUrl}/dev/session`)).data;

export const advanceServerClock = async (
  serverUrl: string,
  advanceDays: number,
) =>
  (await axios.post<DevSession>(`${serverUrl}/dev/clock`, { advanceDays }))
    .data;
