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
  REPLAY_DATE: calendarDateSchema.optional(),
});

const recordedSettingsSchema = z.object({
  RECORDINGS_DIR: z.string('required when SOURCES=recorded'),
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
  startTime: number,
): DevMode => {
  const { RECORDINGS_DIR } = parseSettings(recordedSettingsSchema, environment);
  const openRecordedSession = createRecordedDownloader(
    resolveRepositoryPath(RECORDINGS_DIR),
  );
  return {
    ...createShiftedClock(startTime),
    name: 'recorded',
    storageKey: 'recorded',
    publishers: {
      sources: livePublishers.sources.map(hideUnpublishedWeeks),
      newsSources: livePublishers.newsSources,
      // No validators: the same file reveals more weeks as the clock advances.
      openDownloadSession: () => openRecordedSession({}),
    },
    pastImportDays: [],
  };
};

const createLiveMode = (publishers: Publishers): DevMode => ({
  ...createShiftedClock(Date.now()),
  name: 'live',
  storageKey: 'live',
  publishers,
  pastImportDays: [],
});

export const selectMode = (
  environment: Environment,
  config: Config,
): DevMode => {
  const { SOURCES, REPLAY_DATE } = parseSettings(
    modeSettingsSchema,
    environment,
  );
  if (SOURCES === 'live') {
    return createLiveMode(createLivePublishers(config));
  }
  const createMode = (startTime: number) =>
    SOURCES === 'sample'
      ? createSampleMode(startTime)
      : createRecordedMode(
          environment,
          createLivePublishers(config),
          startTime,
        );
  if (!REPLAY_DATE) {
    return createMode(Date.now());
  }
  const mode = createMode(Date.parse(`${REPLAY_DATE}T12:00:00Z`));
  return {
    ...mode,
    storageKey: `${mode.name}_${REPLAY_DATE.replaceAll('-', '_')}`,
  };
};
