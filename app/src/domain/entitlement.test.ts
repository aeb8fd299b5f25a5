import { DAY_MS, HOUR_MS } from '@tidemark/core';
import fc from 'fast-check';
import {
  applyStoreAnswer,
  clampFutureTimes,
  getEntitlement,
} from './entitlement';

const TRIAL = {
  trialStart: 0,
  purchase: null,
  verifiedAt: 0,
  missingSince: null,
};

/** The state after the store gives each `[day, state]` answer; null is an empty answer. */
const getStateAfter = answers => {
  const record = answers.reduce(
    (current, [day, state]) =>
      applyStoreAnswer(
        current,
        state && { state, expiresAt: null },
        day * DAY_MS,
      ),
    TRIAL,
  );
  return getEntitlement(record, answers.at(-1)[0] * DAY_MS).state;
};

describe('getEntitlement', () => {
  it.each([
    [168 * HOUR_MS - 1, 'trial'],
    [168 * HOUR_MS, 'trialExpired'],
  ])('after %d ms is in state %s', (now, expectedState) => {
    expect(getEntitlement(TRIAL, now).state).toBe(expectedState);
  });

  it.each([
    [14 * DAY_MS, false],
    [14 * DAY_MS + 1, true],
  ])(
    'after %d ms without the store has needsVerification %s',
    (now, expected) => {
      const record = {
        ...TRIAL,
        purchase: { state: 'yearly', expiresAt: null },
      };
      expect(getEntitlement(record, now)).toMatchObject({
        isLocked: expected,
        needsVerification: expected,
      });
    },
  );
});

describe('applyStoreAnswer', () => {
  it.each([
    [
      'ignores empty answers within one day',
      [
        [10, 'lifetime'],
        [11, null],
        [11.5, null],
      ],
      'lifetime',
    ],
    [
      'ignores empty answers that are not consecutive',
      [
        [10, 'yearly'],
        [11, null],
        [12, 'yearly'],
        [13, null],
      ],
      'yearly',
    ],
    [
      'lapses a yearly plan that stays missing',
      [
        [10, 'yearly'],
        [11, null],
        [12, null],
      ],
      'lapsed',
    ],
    [
      'lapses a yearly plan that the store reports as lapsed',
      [
        [10, 'yearly'],
        [11, 'lapsed'],
      ],
      'lapsed',
    ],
    [
      'removes a refunded lifetime purchase',
      [
        [10, 'lifetime'],
        [11, null],
        [12, null],
      ],
      'trialExpired',
    ],
    [
      'ranks lifetime above yearly',
      [
        [10, 'lifetime'],
        [11, 'yearly'],
      ],
      'lifetime',
    ],
    [
      'accepts a second empty answer once verification is overdue',
      [
        [10, 'yearly'],
        [40, null],
        [40, null],
      ],
      'lapsed',
    ],
  ])('%s', (_name, answers, expectedState) => {
    expect(getStateAfter(answers)).toBe(expectedState);
  });

  it('never removes a purchase on one empty answer', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('yearly', 'lifetime'),
        fc.nat(1000),
        (plan, day) => {
          expect(
            getStateAfter([
              [0, plan],
              [day, null],
            ]),
          ).toBe(plan);
        },
      ),
    );
  });
});

describe('clampFutureTimes', () => {
  it('moves a trial that began under a fast clock to the server time', () => {
    expect(
      clampFutureTimes(
        { ...TRIAL, trialStart: 3650 * DAY_MS },
        { serverTime: DAY_MS, deviceTime: DAY_MS },
      ).trialStart,
    ).toBe(DAY_MS);
  });

  it('keeps the trial start for a slightly older cached response', () => {
    expect(
      clampFutureTimes(
        { ...TRIAL, trialStart: HOUR_MS },
        { serverTime: 0, deviceTime: HOUR_MS },
      ).trialStart,
    ).toBe(HOUR_MS);
  });
});
