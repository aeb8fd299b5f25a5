import {
  addDays,
  PATHOGENS,
  type CalendarDate,
  type Pathogen,
} from '@tidemark/core';
import { US_TERRITORIES } from '../../regions/subregions';
import { defineSource, describeSeries, HISTORY_START } from '../defineSource';
import { ignoreNotFound } from '../errors';
import type { Row } from '../parsing/row';
import { getMmwrWeekEnd } from '../parsing/weeks';
import type { ReadContext } from '../source.types';
import { describeDataset, NATION_AND_STATES, parseWeekEnd } from './publisher';
import { readSocrata } from './socrata';

const DATASET_ID = 'ua7e-t2fy';
const PRELIMINARY_DATASET_ID = 'mpgq-jmmr';
const LAG_DAYS = 6;

const ADMISSION_COLUMNS: Record<Pathogen, string> = {
  flu: 'totalconfflunewadm',
  rsv: 'totalconfrsvnewadm',
  covid: 'totalconfc19newadm',
};
const COLUMNS = [
  'weekendingdate',
  'jurisdiction',
  ...Object.values(ADMISSION_COLUMNS),
];

const VOLUNTARY_REPORTING_START = '2024-05-01';
const MANDATORY_REPORTING_START = '2024-11-09';
const MIN_REPORTING_PERCENT = 25;

const getReportingColumn = (pathogen: Pathogen) =>
  `${ADMISSION_COLUMNS[pathogen]}perchosprep`;

/** RSV reporting had always been voluntary before it became mandatory. */
const wasVoluntary = (pathogen: Pathogen, periodEnd: CalendarDate) =>
  periodEnd < MANDATORY_REPORTING_START &&
  (pathogen === 'rsv' || periodEnd >= VOLUNTARY_REPORTING_START);

const hasTooFewHospitals = (pathogen: Pathogen, row: Row) => {
  const share = row.getNumber(getReportingColumn(pathogen));
  if (share === null) {
    return false;
  }
  // CDC has published this share both as a fraction and as a percentage.
  return (share <= 1 ? 100 * share : share) < MIN_REPORTING_PERCENT;
};

const parseRow = (row: Row) => {
  const jurisdiction = row.getText('jurisdiction').toUpperCase();
  const regionId = jurisdiction === 'USA' ? 'US' : `US-${jurisdiction}`;
  const periodEnd = parseWeekEnd(row.getText('weekendingdate'));
  return PATHOGENS.filter(
    pathogen =>
      !wasVoluntary(pathogen, periodEnd) && !hasTooFewHospitals(pathogen, row),
  ).map(pathogen => ({
    regionId,
    metric: pathogen,
    periodEnd,
    value: row.getNumber(ADMISSION_COLUMNS[pathogen]),
  }));
};

const CLAUSES = {
  $select: [...COLUMNS, ...PATHOGENS.map(getReportingColumn)].join(),
  $where: `weekendingdate>='${HISTORY_START}T00:00:00.000'`,
  $order: 'weekendingdate,jurisdiction',
};

const readDataset = (
  context: ReadContext,
  datasetId: string,
  unconditional: boolean,
) =>
  readSocrata(
    context,
    { datasetId, clauses: CLAUSES, unconditional },
    { columns: COLUMNS, parseRow },
  );

/**
 * The Friday release pauses over Christmas while the preliminary Wednesday one
 * continues. Preliminary counts run low, so they fill overdue weeks only.
 */
const readAdmissions = async (context: ReadContext) => {
  const dueWeekEnd = getMmwrWeekEnd(addDays(context.today, -LAG_DAYS - 7));
  const isDueWeekStored = context.storedPeriodEnds.has(dueWeekEnd);
  const readings = await readDataset(context, DATASET_ID, !isDueWeekStored);
  const periodEnds = new Set(readings.map(({ periodEnd }) => periodEnd));
  if (periodEnds.has(dueWeekEnd)) {
    return readings;
  }
  const preliminary = await readDataset(
    context,
    PRELIMINARY_DATASET_ID,
    true,
  ).catch(ignoreNotFound);
  const overdue = preliminary?.filter(
    ({ periodEnd }) => periodEnd <= dueWeekEnd && !periodEnds.has(periodEnd),
  );
  return readings.concat(overdue ?? []);
};

export const cdcNhsn = defineSource({
  ...describeDataset(DATASET_ID, 'NHSN'),
  id: 'cdc-nhsn',
  name: 'CDC NHSN hospital admissions',
  licence: 'US Government public domain (unconfirmed)',
  lagDays: LAG_DAYS,
  series: describeSeries([...NATION_AND_STATES, ...US_TERRITORIES], PATHOGENS, {
    role: 'official',
    unit: 'admissions',
  }),
  read: readAdmissions,
});
