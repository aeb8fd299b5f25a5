import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  getSnapshotDate,
  PATHOGENS,
  type CalendarDate,
  type Level,
  type Pathogen,
} from '@tidemark/core';
import { parse } from 'csv-parse/sync';
import { REGION_BY_NAME } from '../src/sources/cdc/publisher';

export interface Label {
  regionId: string;
  pathogen: Pathogen;
  date: CalendarDate;
  level: Level;
}

const LABELS_FILE = 'cdc-nssp-levels/levels.csv';

const COLUMNS: Record<Pathogen, string> = {
  flu: 'influenza_threshold_classification',
  rsv: 'rsv_threshold_classification',
  covid: 'covid_threshold_classification',
};

const LEVELS_BY_NAME: Record<string, Level> = {
  'Very Low': 'low',
  Low: 'low',
  Moderate: 'moderate',
  High: 'high',
  'Very High': 'veryHigh',
};

/** Iowa's labels derive from false zeros from this week on. */
const IOWA_OUTAGE_START = '2026-05-16';

/** CDC's own weekly activity levels, which it derives from emergency visits. */
export const readLabels = (truthDirectory: string): Label[] => {
  const rows = parse<Record<string, string>>(
    readFileSync(join(truthDirectory, LABELS_FILE)),
    { columns: true, bom: true, skip_empty_lines: true },
  );
  return rows.flatMap(row => {
    const regionId = REGION_BY_NAME.get(row.geography?.toLowerCase() ?? '');
    if (!regionId || !row.week_end) {
      throw new Error(`Invalid row in ${LABELS_FILE}: ${JSON.stringify(row)}`);
    }
    const date = getSnapshotDate(row.week_end);
    if (regionId === 'US-IA' && date >= IOWA_OUTAGE_START) {
      return [];
    }
    return PATHOGENS.flatMap(pathogen => {
      const level = LEVELS_BY_NAME[row[COLUMNS[pathogen]] ?? ''];
      return level ? { regionId, pathogen, date, level } : [];
    });
  });
};
