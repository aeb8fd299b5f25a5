import { expect, it } from 'vitest';
import { joinLines, readFixture } from '../../../test/sources/readFixture';

const HEADER = 'countryname,yearweek,pathogentype,indicator,age,value';
const FINLAND_ROW = 'Finland,2027-W01,RSV,detections,total,75';

it('reads detections for a country that states no tests', async () => {
  const { values } = await readFixture(
    'ecdc-erviss-laboratories',
    joinLines([HEADER, FINLAND_ROW]),
  );

  expect(values).toEqual({ 'FI rsvDetections 2027-01-10': 75 });
});

it('drops and reports a week whose repeated rows disagree', async () => {
  const { values, droppedRows } = await readFixture(
    'ecdc-erviss-laboratories',
    joinLines([
      HEADER,
      FINLAND_ROW,
      'Malta,2027-W01,RSV,detections,total,5',
      'Malta,2027-W01,RSV,detections,total,50',
      'Malta,2027-W01,RSV,tests,total,200',
    ]),
  );

  expect(values).not.toHaveProperty('MT rsv 2027-01-10');
  expect(droppedRows).toEqual(['Conflicting rows for MT rsv 2027-01-10']);
});

it('reports an unknown country once', async () => {
  const unknownRow = FINLAND_ROW.replace('Finland', 'Czech Republic');

  const { droppedRows } = await readFixture(
    'ecdc-erviss-laboratories',
    joinLines([HEADER, FINLAND_ROW, unknownRow, unknownRow]),
  );

  expect(droppedRows).toEqual(['Unknown region "czech republic"']);
});
