import { toUtcDate } from '@tidemark/core';
import { expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { selectMode } from './modes';

const selectReplayedSample = () =>
  selectMode({ REPLAY_DATE: '2026-01-23' }, readConfig({}));

test("REPLAY_DATE sets the sample's clock", () => {
  expect(toUtcDate(selectReplayedSample().clock())).toBe('2026-01-23');
});

test('each replay date has its own storage', () => {
  expect(selectReplayedSample().storageKey).toBe('sample_2026_01_23');
});
