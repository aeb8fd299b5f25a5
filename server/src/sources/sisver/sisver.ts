import {
  buildRecord,
  PATHOGENS,
  type CalendarDate,
  type Pathogen,
} from '@tidemark/core';
import { defineSource, describeSeries } from '../defineSource';
import { computePositivity } from '../parsing/readings';
import type { Row } from '../parsing/row';
import { parseTable } from '../parsing/table';
import { parseDateAsMmwrWeek, parseIsoDate } from '../parsing/weeks';
import { parseZippedCsv } from '../parsing/zip';
import type { ReadContext } from '../source.types';

/** Matches a patient when one of `columns` holds one of the catalogue `codes`. */
interface CodeFilter {
  columns: string[];
  codes: number[];
}

type WeeklyCounts = Record<Pathogen | 'tests', number>;

const ARCHIVE_URL =
  'https://datosabiertos.salud.gob.mx/gobmx/salud/datos_abiertos/datos_abiertos_influenza_covid19.zip';

const HAS_RESULT: CodeFilter = {
  columns: ['CLASIFICACION_FINAL_FLU'],
  codes: [3, 7],
};

const IS_POSITIVE: Record<Pathogen, CodeFilter> = {
  flu: { columns: ['CLASIFICACION_FINAL_FLU'], codes: [3] },
  rsv: {
    columns: ['RESULTADO_PCR', 'RESULTADO_PCR_COINFECCION'],
    codes: [11, 20, 21],
  },
  covid: { columns: ['CLASIFICACION_FINAL_COVID'], codes: [1, 2, 3] },
};

const COLUMNS = [
  'FECHA_ACTUALIZACION',
  'FECHA_SINTOMAS',
  ...PATHOGENS.flatMap(pathogen => IS_POSITIVE[pathogen].columns),
];

const matchesFilter = (row: Row, { columns, codes }: CodeFilter) =>
  columns.some(column => codes.includes(row.getNumber(column) ?? NaN));

// Each row is a patient. Rows are counted as they stream and never kept.
const readWeeklyCounts = async (context: ReadContext) => {
  const countsByWeek = new Map<CalendarDate, WeeklyCounts>();
  const countPatient = (row: Row) => {
    const periodEnd = parseDateAsMmwrWeek(row.getText('FECHA_SINTOMAS'));
    const hasWeekEnded =
      periodEnd < parseIsoDate(row.getText('FECHA_ACTUALIZACION'));
    if (hasWeekEnded && matchesFilter(row, HAS_RESULT)) {
      const counts = countsByWeek.get(periodEnd) ?? {
        tests: 0,
        ...buildRecord(PATHOGENS, () => 0),
      };
      counts.tests += 1;
      for (const pathogen of PATHOGENS) {
        counts[pathogen] += matchesFilter(row, IS_POSITIVE[pathogen]) ? 1 : 0;
      }
      countsByWeek.set(periodEnd, counts);
    }
    return [];
  };
  await parseZippedCsv(await context.download(ARCHIVE_URL), csv =>
    parseTable(context, csv, { columns: COLUMNS, parseRow: countPatient }),
  );
  return countsByWeek;
};

export const mexicoSisver = defineSource({
  id: 'mx-sisver',
  name: 'SISVER sentinel tests',
  publisher: 'Secretaría de Salud, Dirección General de Epidemiología',
  link: 'https://www.gob.mx/salud/documentos/datos-abiertos-152127',
  licence: 'Libre Uso MX (unconfirmed)',
  licenceLink: null,
  credit:
    'Secretaría de Salud, Dirección General de Epidemiología, SISVER. Weekly totals computed by Tidemark.',
  lagDays: 3,
  scope: 'national',
  verification: 'recording',
  series: describeSeries(['MX'], PATHOGENS, {
    role: 'official',
    unit: 'positivityPercent',
  }),
  read: async context =>
    [...(await readWeeklyCounts(context))].flatMap(([periodEnd, counts]) =>
      PATHOGENS.map(pathogen => ({
        regionId: 'MX',
        metric: pathogen,
        periodEnd,
        ...computePositivity(counts[pathogen], counts.tests),
      })),
    ),
});
