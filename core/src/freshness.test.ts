import { describe, expect, it } from 'vitest';
import { getFreshInputScores, isFresh } from './freshness';

describe('isFresh', () => {
  it.each([
    ['7 days after publication', '2026-01-16', '2026-01-11', true],
    ['8 days after publication', '2026-01-15', '2026-01-11', false],
    ['21 days after the period', '2026-01-23', '2026-01-02', true],
    ['22 days after the period', '2026-01-23', '2026-01-01', false],
  ])('judges a figure %s', (_name, publishedOn, periodEnd, expected) => {
    expect(isFresh({ publishedOn, periodEnd }, '2026-01-23')).toBe(expected);
  });
});

describe('getFreshInputScores', () => {
  it('nulls only the expired input', () => {
    const snapshot = {
      date: '2026-01-18',
      officialScore: 80,
      wastewaterScore: 10,
      underreportScore: 80,
      sourceDates: {
        official: '2026-01-22',
        wastewater: '2026-01-14',
        underreport: '2026-01-22',
      },
    };
    expect(getFreshInputScores(snapshot, '2026-01-23')).toEqual({
      official: 80,
      wastewater: null,
      underreport: 80,
    });
  });
});
