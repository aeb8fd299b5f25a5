import type { RiskSnapshot } from '@tidemark/core';
import { expect, test } from 'vitest';
import { selectRecentWeeks } from './recentWeeks';

const createSnapshots = (pathogen: string, dates: string[]) =>
  dates.map(date => ({ pathogen, date })) as RiskSnapshot[];

test('a paused pathogen keeps its own newest weeks', () => {
  const rsv = createSnapshots('rsv', ['2025-05-11', '2025-05-18']);
  const flu = createSnapshots('flu', ['2026-01-11', '2026-01-18']);
  expect(selectRecentWeeks([...rsv, ...flu], 1)).toEqual([rsv[1], flu[1]]);
});

test('a missing week counts as a week', () => {
  const flu = createSnapshots('flu', [
    '2025-12-28',
    '2026-01-04',
    '2026-01-18',
  ]);
  expect(selectRecentWeeks(flu, 3)).toEqual(flu.slice(1));
});
