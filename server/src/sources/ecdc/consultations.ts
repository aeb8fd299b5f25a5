import { PATHOGENS, type Pathogen, type Syndrome } from '@tidemark/core';
import { defineSource } from '../defineSource';
import { createLookup } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import type { SeriesDescription } from '../source.types';
import { COUNTRIES, type RateMetric } from './countries';
import { createCountryFinder, DATA_URL, ERVISS } from './publisher';

const METRIC_BY_INDICATOR = createLookup<RateMetric>({
  ILIconsultationrate: 'ili',
  ARIconsultationrate: 'ari',
});

const SYNDROME_BY_METRIC: Record<RateMetric, Syndrome> = {
  ili: 'fluLikeIllness',
  ari: 'respiratoryIllness',
};

/** Best first. */
const METRICS_BY_PATHOGEN: Record<Pathogen, RateMetric[]> = {
  flu: ['ili', 'ari'],
  rsv: ['ari', 'ili'],
  covid: ['ari', 'ili'],
};

const describeRates = (pathogen: Pathogen): SeriesDescription[] =>
  Object.entries(COUNTRIES).flatMap(([regionId, { rates, rateUnit }]) =>
    METRICS_BY_PATHOGEN[pathogen]
      .filter(metric => rates?.includes(metric))
      .map(metric => ({
        regionId,
        metric,
        pathogen,
        role: 'symptomRate',
        unit: rateUnit ?? 'consultationsPer100k',
        syndrome: SYNDROME_BY_METRIC[metric],
      })),
  );

export const ervissConsultations = defineSource({
  ...ERVISS,
  id: 'ecdc-erviss-consultations',
  name: 'ERVISS primary care consultations',
  series: PATHOGENS.flatMap(describeRates),
  read: context => {
    const findCountry = createCountryFinder(context);
    return readTable(context, `${DATA_URL}/ILIARIRates.csv`, {
      columns: ['countryname', 'yearweek', 'indicator', 'value'],
      where: { age: 'total' },
      parseRow: row => {
        const metric = METRIC_BY_INDICATOR.get(row.getText('indicator'));
        const regionId = findCountry(row.getText('countryname'));
        if (!metric || !regionId) {
          return [];
        }
        const periodEnd = parseIsoWeek(row.getText('yearweek'));
        return [{ regionId, metric, periodEnd, value: row.getNumber('value') }];
      },
    });
  },
});
