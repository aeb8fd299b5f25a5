import { DAY_MS } from '@tidemark/core';
import type { Plan, Purchase } from '../types/billing.types';
import { getEffectiveTime, type ClockReading } from './time';

const TRIAL_DAYS = 7;
const STORE_GRACE_MS = 14 * DAY_MS;
const MISSING_PURCHASE_GRACE_MS = DAY_MS;

/** What is stored. All times are epoch ms. */
export interface EntitlementRecord {
  trialStart: number | null;
  purchase: Purchase | null;
  /** When the store last confirmed `purchase`. */
  verifiedAt: number;
  /** When the store first answered without `purchase`. */
  missingSince: number | null;
}

interface Entitlement {
  state: 'trial' | 'trialExpired' | Purchase['state'];
  isLocked: boolean;
  /** Locked only because the store has not confirmed the purchase for 14 days. */
  needsVerification: boolean;
  /** Started days; 0 outside the trial. */
  trialDaysLeft: number;
  expiresAt: string | null;
}

export const getTrialEnd = (trialStart: number): number =>
  trialStart + TRIAL_DAYS * DAY_MS;

export const isActivePurchase = (purchase: Purchase | null): boolean =>
  purchase !== null && purchase.state !== 'lapsed';

const isVerificationOverdue = (
  record: EntitlementRecord,
  now: number,
): boolean => now - record.verifiedAt > STORE_GRACE_MS;

export const getEntitlement = (
  record: EntitlementRecord,
  now: number,
): Entitlement => {
  if (record.purchase) {
    const isActive = isActivePurchase(record.purchase);
    const needsVerification = isActive && isVerificationOverdue(record, now);
    return {
      ...record.purchase,
      isLocked: !isActive || needsVerification,
      needsVerification,
      trialDaysLeft: 0,
    };
  }
  const trialStart = Math.min(record.trialStart ?? now, now);
  const trialDaysLeft = Math.max(
    0,
    Math.ceil((getTrialEnd(trialStart) - now) / DAY_MS),
  );
  return {
    state: trialDaysLeft > 0 ? 'trial' : 'trialExpired',
    isLocked: trialDaysLeft === 0,
    needsVerification: false,
    trialDaysLeft,
    expiresAt: null,
  };
};

const isPurchaseMissing = (
  stored: Purchase | null,
  answer: Purchase | null,
): boolean =>
  stored?.state === 'lifetime'
    ? answer?.state !== 'lifetime'
    : stored !== null && answer === null;

/**
 * Stores sometimes answer empty by mistake, so a purchase is removed only when
 * it is still missing a day later, or missing twice with verification overdue.
 */
export const applyStoreAnswer = (
  record: EntitlementRecord,
  answer: Purchase | null,
  now: number,
): EntitlementRecord => {
  const verified = { ...record, verifiedAt: now, missingSince: null };
  if (!isPurchaseMissing(record.purchase, answer)) {
    return { ...verified, purchase: answer };
  }
  if (record.missingSince === null) {
    return { ...record, missingSince: now };
  }
  if (
    now - record.missingSince < MISSING_PURCHASE_GRACE_MS &&
    !isVerificationOverdue(record, now)
  ) {
    return record;
  }
  return {
    ...verified,
    purchase:
      record.purchase?.state === 'lifetime'
        ? answer
        : { state: 'lapsed', expiresAt: null },
  };
};

/** The day's tolerance covers a cached response's older Date header. */
const clampTime = (time: number, maxTime: number) =>
  time > maxTime + DAY_MS ? maxTime : time;

/**
 * Moves times written under a fast clock back to `serverTime`. The store's
 * answers move only once `deviceTime` is corrected, or they would look overdue.
 */
export const clampFutureTimes = (
  record: EntitlementRecord,
  { serverTime, deviceTime }: ClockReading,
): EntitlementRecord => {
  const { trialStart, verifiedAt, missingSince } = record;
  const now = getEffectiveTime({ serverTime, deviceTime });
  return {
    ...record,
    trialStart: trialStart === null ? null : clampTime(trialStart, serverTime),
    verifiedAt: clampTime(verifiedAt, now),
    missingSince: missingSince === null ? null : clampTime(missingSince, now),
  };
};

export const listAvailablePlans = (state: Entitlement['state']): Plan[] => {
  if (state === 'lifetime') {
    return [];
  }
  return state === 'yearly' ? ['lifetime'] : ['yearly', 'lifetime'];
};
