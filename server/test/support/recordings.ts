import { describe } from 'vitest';
import { resolveRepositoryPath } from '../../dev/repositoryPath';
import { loadEnvironment } from '../../src/config';

const { RECORDINGS_DIR, TRUTH_DIR } = loadEnvironment();

export const recordingsDirectory = resolveRepositoryPath(RECORDINGS_DIR ?? '');
export const truthDirectory = resolveRepositoryPath(TRUTH_DIR ?? '');

/** A skipped suite's body still runs, so read files in hooks and tests only. */
export const describeWithRecordings = describe.skipIf(!RECORDINGS_DIR);
export const describeWithTruth = describe.skipIf(!RECORDINGS_DIR || !TRUTH_DIR);
