import { defineSource, describeSeries } from '../defineSource';
import { createLookup } from '../parsing/row';
import { readTable } from '../parsing/table';
import { parseIsoWeek } from '../parsing/weeks';
import { describeDataset, getFileUrl } from './publisher';

const REPOSITORY = 'GrippeWeb_Daten_des_Wochenberichts';

const REGION_IDS_BY_AREA = createLookup({
  Bundesweit: ['DE'],
  Sueden: ['DE-BW', 'DE-BY'],
  'Mitte (West)': ['DE-HE', 'DE-NW', 'DE-RP', 'DE-SL'],
  'Norden (West)': ['DE-HB', 'DE-HH', 'DE-NI', 'DE-SH'],
  Osten: ['DE-BE', 'DE-BB', 'DE-MV', 'DE-SN', 'DE-ST', 'DE-TH'],
});

const METRIC_BY_ILLNESS = createLookup({ ILI: 'ili', ARE: 'ari' });

const describeArea = (regionIds: string[]) => {
  const template = {
    role: 'symptomRate',
    unit: 'illnessesPer100k',
    area: regionIds.length > 1 ? regionIds : undefined,
  } as const;
  return [
    ...describeSeries(regionIds, ['flu'], {
      ...template,
      metric: 'ili',
      syndrome: 'fluLikeIllness',
    }),
    ...describeSeries(regionIds, ['rsv', 'covid'], {
      ...template,
      metric: 'ari',
      syndrome: 'respiratoryIllness',
    }),
  ];
};

export const rkiGrippeWeb = defineSource({
  ...describeDataset(
    REPOSITORY,
    'GrippeWeb - Daten des Wochenberichts (Buchholz et al.)',
  ),
  id: 'rki-grippeweb',
  name: 'GrippeWeb self-reported illness',
  lagDays: 4,
  verification: 'recording',
  series: [...REGION_IDS_BY_AREA.values()].flatMap(describeArea),
  read: context =>
    readTable(context, getFileUrl(REPOSITORY, `${REPOSITORY}.tsv`), {
      delimiter: '\t',
      columns: ['Kalenderwoche', 'Region', 'Erkrankung', 'Inzidenz'],
      where: { Altersgruppe: '00+' },
      parseRow: row => {
        const metric = METRIC_BY_ILLNESS.get(row.getText('Erkrankung'));
        const regionIds = REGION_IDS_BY_AREA.get(row.getText('Region'));
        if (!metric || !regionIds) {
          return [];
        }
        const periodEnd = parseIsoWeek(row.getText('Kalenderwoche'));
        const value = row.getNumber('Inzidenz');
        return regionIds.map(regionId => ({
          regionId,
          metric,
          periodEnd,
          value,
        }));
      },
    }),
});
