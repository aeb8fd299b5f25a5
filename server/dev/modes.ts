import { toUtcDate } from '@tidemark/core';
import { calendarDateSchema } from '@tidemark/core/schemas';
import { z } from 'zod';
import { parseSettings, type Config, type Environment } from '../src/config';
import type { Publishers } from '../src/ingest/import.types';
import { createLivePublishers } from '../src/ingest/livePublishers';
import {
  createRecordedDownloader,
  openOfflineSession,
} from './recordedDownload';
import { hideUnpublishedWeeks } from './replaySource';
import { resolveRepositoryPath } from './repositoryPath';
import { createSampleNewsSources } from './sampleReports';
import { createSampleSources } from './sampleSources';
import { createShiftedClock, type ShiftedClock } from './shiftedClock';

export interface DevMode extends ShiftedClock {
  name: 'sample' | 'recorded' | 'live';
  /** Names the database schema and the preview's storage. */
  storageKey: string;
  publishers: Publishers;
  /** Days before start-up on which to import, so that the feed has a past. */
  pastImportDays: number[];
}

const modeSettingsSchema = z.object({
  SOURCES: z.enum(['sample', 'recorded', 'live']).default('sample'),
});

const recordedSettingsSchema = z.object({
  RECORDINGS_DIR: z.string('required when SOURCES=recorded'),
  REPLAY_DATE: calendarDateSchema.optional(),
});

export const createSampleMode = (startTime: number): DevMode => {
  const shiftedClock = createShiftedClock(startTime);
  return {
    ...shiftedClock,
    name: 'sample',
    storageKey: 'sample',
    publishers: {
      sources: createSampleSources(toUtcDate(startTime)),
      newsSources: createSampleNewsSources(shiftedClock.clock),
      openDownloadSession: openOfflineSession,
    },
    pastImportDays: [8, 1],
  };
};

const createRecordedMode = (
  environment: Environment,
  livePublishers: Publishers,
): DevMode => {
  const { RECORDINGS_DIR, REPLAY_DATE } = parseSettings(
    recordedSettingsSchema,
    environment,
  );
  const openRecordedSession = createRecordedDownloader(
    resolveRepositoryPath(RECORDINGS_DIR),
  );
  return {
    ...createShiftedClock(
      REPLAY_DATE ? Date.parse(`${REPLAY_DATE}T12:00:00Z`) : Date.now(),
    ),
    name: 'recorded',
    storageKey: REPLAY_DATE
      ? `recorded_${REPLAY_DATE.replaceAll('-', '_')}`
      : 'recorded',
    publishers: {
      sources: livePublishers.sources.map(hideUnpublishedWeeks),
      newsSources: livePublishers.newsSources,
      // No validators: the same file reveals more weeks as the clock advances.
      openDownloadSession: () => openRecordedSession({}),
    },
    pastImportDays: [],
  };
};

export const selectMode = (
  environment: Environment,
  config: Config,
): DevMode => {
  switch (parseSettings(modeSettingsSchema, environment).SOURCES) {
    case 'sample':
      return createSampleMode(Date.now());
    case 'recorded':
      return createRecordedMode(environment, createLivePublishers(config));
    case 'live':
      return {
        ...createShiftedClock(Date.now()),
        name: 'live',
        storageKey: 'live',
        publishers: createLivePublishers(config),
        pastImportDays: [],
      };
  }
};
