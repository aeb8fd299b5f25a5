import { writeFileSync } from 'node:fs';
import { COVERAGE_PAGE_URL, renderCoveragePage } from './coveragePage';

writeFileSync(COVERAGE_PAGE_URL, renderCoveragePage());
