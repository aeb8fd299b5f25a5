import {
  addDays,
  buildRecord,
  compareLevels,
  getLevel,
  INPUT_KINDS,
} from '@tidemark/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createInputs,
  getPeriodEnd,
  LAG_DAYS,
} from '../../test/scoring/fixtures';
import { updateSnapshotHistory } from './snapshotHistory';

/** Per week, the figures that arrive, in their order of arrival. */
const seasonArbitrary = fc.array(
  fc.uniqueArray(
    fc.record({ kind: fc.constantFrom(...INPUT_KINDS), score: fc.nat(100) }),
    {
      selector: figure => figure.kind,
      maxLength: INPUT_KINDS.length,
    },
  ),
  { minLength: 5, maxLength: 15 },
);

/** Calls `assertUpdate` after each figure of many random seasons. */
const assertEachUpdate = assertUpdate =>
  fc.assert(
    fc.property(seasonArbitrary, season => {
      const scoresByKind = buildRecord(INPUT_KINDS, () =>
        season.map(() => null),
      );
      let stored;
      for (const [week, figures] of season.entries()) {
        for (const { kind, score } of figures) {
          scoresByKind[kind][week] = score;
          const inputs = createInputs(scoresByKind);
          const candidates = buildRecord(INPUT_KINDS, key => [inputs[key]]);
          const today = addDays(getPeriodEnd(week), LAG_DAYS);
          const update = updateSnapshotHistory(candidates, stored, today);
          assertUpdate({ ...update, stored, candidates, today });
          stored = update.history;
        }
      }
    }),
  );

const listConfirmations = history =>
  history?.weeks.map(week => week.confirmation) ?? [];

describe('updateSnapshotHistory', () => {
  it('changes nothing when it runs again on the same figures', () => {
    assertEachUpdate(({ history, candidates, today }) => {
      expect(
        updateSnapshotHistory(candidates, history, addDays(today, 30)),
      ).toEqual({ history });
    });
  });

  it('never changes the confirmation of a closed week', () => {
    assertEachUpdate(({ history, stored }) => {
      const closed = listConfirmations(stored).slice(0, -1);
      expect(listConfirmations(history).slice(0, closed.length)).toEqual(
        closed,
      );
    });
  });

  it('reports a change exactly when the newest confirmed level moves', () => {
    assertEachUpdate(({ history, stored, change }) => {
      const [fromLevel, toLevel] = [stored ?? history, history].map(
        one => listConfirmations(one).at(-1).confirmedLevel,
      );
      expect(change).toEqual(
        fromLevel === toLevel
          ? undefined
          : expect.objectContaining({ fromLevel, toLevel }),
      );
    });
  });

  it('never moves the level beyond the base level', () => {
    assertEachUpdate(({ history, change }) => {
      if (change) {
        const baseLevel = getLevel(history.weeks.at(-1).blend.baseScore);
        const direction = compareLevels(change.toLevel, change.fromLevel);
        expect(
          direction * compareLevels(baseLevel, change.toLevel),
        ).toBeGreaterThanOrEqual(0);
      }
    });
  });

  it('drops a level only directly after a lower week', () => {
    assertEachUpdate(({ history, change }) => {
      if (change && compareLevels(change.toLevel, change.fromLevel) < 0) {
        expect(listConfirmations(history).at(-2)).toMatchObject({
          date: addDays(change.date, -7),
          confirmedLevel: change.fromLevel,
          weeksBelow: 1,
        });
      }
    });
  });
});
