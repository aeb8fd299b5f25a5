import { PATHOGENS, type CalendarDate, type Pathogen } from '@tidemark/core';
import { US_TERRITORIES } from '../../regions/subregions';
import { defineSource, describeSeries, HISTORY_START } from '../defineSource';
import type { Row } from '../parsing/row';
import { describeDataset, NATION_AND_STATES, parseWeekEnd } from './publisher';
import { readSocrata } from './socrata';

const DATASET_ID = 'ua7e-t2fy';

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

export const cdcNhsn = defineSource({
  ...describeDataset(DATASET_ID, 'NHSN'),
  id: 'cdc-nhsn',
  name: 'CDC NHSN hospital admissions',
  licence: 'US Government public domain (unconfirmed)',
  lagDays: 6,
  series: describeSeries([...NATION_AND_STATES, ...US_TERRITORIES], PATHOGENS, {
    role: 'official',
    unit: 'admissions',
  }),
  read: context =>
    readSocrata(
      context,
      { datasetId: DATASET_ID, clauses: CLAUSES },
      { columns: COLUMNS, parseRow },
    ),
});
