import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { COVERAGE_PAGE_URL, renderCoveragePage } from './coveragePage';

it('matches docs/coverage.md (update with npm run generate:coverage)', () => {
  expect(readFileSync(COVERAGE_PAGE_URL, 'utf8')).toBe(renderCoveragePage());
});

it('lists England and not the United Kingdom', () => {
  expect(renderCoveragePage()).toContain('| England | - | O | O | O |');
  expect(renderCoveragePage()).not.toContain('United Kingdom');
});
