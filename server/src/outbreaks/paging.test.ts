import type { OutbreakReport } from '@tidemark/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildReportIndex, getReportPage, isValidCursor } from './paging';

const createReports = (days: number[], idPrefix: string) =>
  days.map((day, index) => ({
    id: `${idPrefix}:${index}`,
    pathogens: ['flu'],
    publishedAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
  })) as OutbreakReport[];

// Few distinct days, so that many reports share a timestamp.
const daysArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), {
  maxLength: 70,
  size: 'max',
});

test('paging serves each report once, newest first, while others arrive', () => {
  fc.assert(
    fc.property(daysArbitrary, fc.array(daysArbitrary), (days, arrivals) => {
      const initialReports = createReports(days, 'initial');
      const reports = [...initialReports];
      const served: OutbreakReport[] = [];
      let cursor: string | null = '';
      for (let pageIndex = 0; cursor !== null; pageIndex += 1) {
        const page = getReportPage(buildReportIndex(reports).all, cursor);
        served.push(...page.items);
        cursor = page.nextCursor;
        reports.push(
          ...createReports(arrivals[pageIndex] ?? [], `new${pageIndex}`),
        );
      }
      const dates = served.map(report => report.publishedAt);
      expect(new Set(served).size).toBe(served.length);
      expect(initialReports.filter(report => !served.includes(report))).toEqual(
        [],
      );
      expect(dates).toEqual(dates.toSorted().reverse());
    }),
  );
});

test('a full last page has no cursor', () => {
  const reports = createReports(Array(20).fill(1), 'report');
  expect(getReportPage(reports).nextCursor).toBeNull();
});

test('an issued cursor is valid and an altered one is not', () => {
  const cursor = getReportPage(createReports(Array(21).fill(1), 'report'))
    .nextCursor!;
  expect([cursor, `${cursor}!`, cursor.slice(1)].map(isValidCursor)).toEqual([
    true,
    false,
    false,
  ]);
});
