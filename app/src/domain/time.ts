import { HOUR_MS, type CalendarDate, type RiskSnapshot } from '@tidemark/core';
import moment from 'moment';

const STALE_AFTER_MS = 48 * HOUR_MS;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 7;

/** The last server time seen and the phone's time, in epoch ms. */
export interface ClockReading {
  serverTime: number;
  deviceTime: number;
}

/** `serverTime` is a floor, so setting the phone's clock back gains nothing. */
export const getEffectiveTime = ({
  serverTime,
  deviceTime,
}: ClockReading): number => Math.max(serverTime, deviceTime);

export const toLocalDate = (epochMs: number): CalendarDate =>
  moment(epochMs).locale('en').format('YYYY-MM-DD');

export const isQuietTime = (epochMs: number): boolean => {
  const hour = new Date(epochMs).getHours();
  return hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
};

/** When the server last confirmed these snapshots; null when there are none. */
export const getUpdateTime = (snapshots: RiskSnapshot[]): number | null => {
  const newest = snapshots.at(-1);
  return newest ? Date.parse(newest.updatedAt) : null;
};

/** The first instant at which data confirmed at `updateTime` is stale. */
export const getStaleTime = (updateTime: number): number =>
  updateTime + STALE_AFTER_MS + 1;
