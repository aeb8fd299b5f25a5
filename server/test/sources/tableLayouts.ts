// A few rows of invented numbers in each delimited layout, with only the
// columns that the reader needs. `isSummed` marks a value added up from rows.

const ERVISS_HEADER = 'countryname,yearweek,pathogentype,indicator,age,value';

const createErvissLayout = (sourceId, countryName, regionId) => ({
  sourceId,
  lines: [
    ERVISS_HEADER,
    `${countryName},2026-W53,Influenza,detections,total,30`,
    `${countryName},2026-W53,Influenza,tests,total,120`,
    `${countryName},2026-W53,Influenza A,detections,total,21`,
    `${countryName},2026-W53,Influenza,detections,0-4,4`,
    `${countryName},2026-W53,RSV,tests,total,120`,
    'EU/EEA,2026-W53,Influenza,detections,total,900',
  ],
  expected: { [`${regionId} flu 2027-01-03`]: '25% of 120' },
});

const createOdisseLayouts = (pathogen, label, ageGroup) => {
  const header = `Semaine,Classe d'âge,Taux de passages aux urgences pour ${label},Taux d'actes médicaux SOS médecins pour ${label}`;
  return [
    {
      sourceId: `spf-odisse-${pathogen}`,
      lines: [
        header,
        `2026-S53,${ageGroup},410.5,820`,
        '2026-S53,15-64 ans,7,8',
      ],
      expected: {
        'FR emergencyVisits 2027-01-03': 410.5,
        'FR sosConsultations 2027-01-03': 820,
      },
    },
    {
      sourceId: `spf-odisse-${pathogen}-regions`,
      lines: [`Région Code,${header}`, `04,2026-S53,${ageGroup},55.5,`],
      expected: { 'FR-974 emergencyVisits 2027-01-03': 55.5 },
    },
  ];
};

const createTaiwanLayouts = (pathogen, prefix) => [
  {
    sourceId: `taiwan-cdc-emergency-${pathogen}`,
    lines: [
      `年,週,年齡別,縣市,${prefix}急診就診人次`,
      '2009,53,0~6,台中市,9',
      '2026,32,0~6,台中市,100',
      '2026,32,7~12,台中市,100',
      '2026,32,0~6,台北市,50',
    ],
    expected: { [`TW ${pathogen} 2026-08-15`]: 250 },
    isSummed: true,
  },
  {
    sourceId: `taiwan-cdc-outpatient-${pathogen}`,
    lines: [
      `年,週,就診類別,年齡別,縣市,${prefix}健保就診人次,健保就診總人次`,
      '2026,32,門診,0~6,台中市,10,1000',
      '2026,32,門診,0~6,台北市,50,2000',
      '2026,32,住院,0~6,台北市,40,50',
    ],
    expected: { [`TW ${pathogen} 2026-08-15`]: 2 },
    isSummed: true,
  },
];

export const TABLE_LAYOUTS = [
  ...['rki-influenza', 'rki-rsv'].map((sourceId, index) => ({
    sourceId,
    delimiter: '\t',
    lines: [
      'Meldewoche\tRegion_Id\tAltersgruppe\tFallzahl\tInzidenz',
      '2026-W53\t09\t00+\t1300\t10.25',
      '2026-W53\t09\tUnbekannt\t2\tInf',
    ],
    expected: { [`DE-BY ${['flu', 'rsv'][index]} 2027-01-03`]: 10.25 },
  })),
  {
    sourceId: 'rki-covid',
    lines: [
      'Meldedatum,Altersgruppe,Bevoelkerung,Faelle_7-Tage',
      '2027-01-02,00+,80000000,96',
      '2027-01-03,00+,80000000,104',
      '2027-01-03,80+,6000000,50',
    ],
    expected: { 'DE covid 2027-01-03': 0.13 },
  },
  {
    sourceId: 'rki-covid-states',
    lines: [
      'Meldedatum,Bundesland_id,Altersgruppe,Bevoelkerung,Faelle_7-Tage',
      '2027-01-03,01,00+,3000000,45',
    ],
    expected: { 'DE-SH covid 2027-01-03': 1.5 },
  },
  {
    sourceId: 'rki-amelag',
    delimiter: '\t',
    lines: [
      'datum\tviruslast\ttyp',
      '2027-01-06\t9000.5\tInfluenza A+B',
      '2027-01-06\t7000\tInfluenza A',
      '2027-01-06\t4000\tRSV A/B',
      '2027-01-06\t8000\tRSV A+B',
      '2027-01-06\tNA\tSARS-CoV-2',
    ],
    expected: { 'DE flu 2027-01-06': 9000.5, 'DE rsv 2027-01-06': 4000 },
  },
  {
    sourceId: 'rki-grippeweb',
    delimiter: '\t',
    lines: [
      'Erkrankung\tAltersgruppe\tRegion\tKalenderwoche\tInzidenz',
      'ARE\t00+\tBundesweit\t2026-W53\t7000',
      'ARE\t15+\tBundesweit\t2026-W53\t6000',
      'ILI\t00+\tSueden\t2026-W53\t1500',
    ],
    expected: {
      'DE ari 2027-01-03': 7000,
      'DE-BW ili 2027-01-03': 1500,
      'DE-BY ili 2027-01-03': 1500,
    },
  },
  createErvissLayout('ecdc-erviss-laboratories', 'Czechia', 'CZ'),
  createErvissLayout('ecdc-erviss-sentinel', 'Greece', 'GR'),
  createErvissLayout('ecdc-erviss-hospitals', 'Estonia', 'EE'),
  {
    sourceId: 'ecdc-erviss-consultations',
    lines: [
      'countryname,yearweek,indicator,age,value',
      'Spain,2026-W53,ILIconsultationrate,total,88.5',
      'Spain,2026-W53,ARIconsultationrate,total,700',
      'Spain,2026-W53,ARIconsultationrate,0-4,3000',
    ],
    expected: { 'ES ili 2027-01-03': 88.5, 'ES ari 2027-01-03': 700 },
  },
  {
    sourceId: 'phac-rvdss',
    lines: [
      'date,ReportingLaboratory,test_sarscov2,pos_sarscov2,test_flu,pos_flu,test_rsv,pos_rsv',
      '2027-01-02,Quebec,N/A,N/A,400.0,50.0,0,0',
      '2027-01-02,Prairies,900,9,900,90,900,45',
      '2027-01-02,Ouest du Québec,90,9,90,9,90,9',
    ],
    expected: { 'CA-QC flu 2027-01-02': '12.5% of 400' },
  },
  {
    sourceId: 'phac-wastewater',
    lines: [
      'Location,site,city,weekstart,measureid,w_avg',
      'Quebec,,,2026-12-27,fluA,20.5',
      'Quebec,,,2026-12-27,fluB,1.25',
      'Quebec,,Quebec,2026-12-27,rsv,99',
      'Yukon,,,2026-12-27,fluB,0.01',
      'Canada,,,2026-12-27,covN2,31',
    ],
    expected: { 'CA-QC flu 2027-01-02': 21.75, 'CA covid 2027-01-02': 31 },
  },
  {
    sourceId: 'chp-flu-express',
    lines: [
      'From,ILI_FMC,AandB_proportion',
      '27/12/2026,,0.125',
      '03/01/2027,9.5,0',
    ],
    expected: {
      'HK positivity 2027-01-02': 12.5,
      'HK positivity 2027-01-09': 0,
      'HK ili 2027-01-09': 9.5,
    },
  },
  {
    sourceId: 'chp-covid-express',
    lines: [
      'From,SARSCoV2_proportion,Sewage_viralload,COVID19_FMC',
      '03/01/2027,0.02,90000,4.5',
    ],
    expected: {
      'HK positivity 2027-01-09': 2,
      'HK sewage 2027-01-09': 90000,
      'HK consultations 2027-01-09': 4.5,
    },
  },
  ...createTaiwanLayouts('flu', '類流感'),
  ...createTaiwanLayouts('covid', 'COVID-19'),
  {
    sourceId: 'foph-idd-flu',
    lines: [
      'valueCategory,temporal,temporal_type,georegion,agegroup,sex,type,incValue',
      'cases,2026-W53,iso_week,CH,all,all,all,22.5',
      'cases,2026-W53,iso_week,CH,all,all,A,20',
      'cases,2026-W53,iso_week,BE,all,all,all,40',
    ],
    expected: { 'CH flu 2027-01-03': 22.5 },
  },
  ...[
    ['foph-idd-covid', 'cases', 'iso_week', 'covid'],
    ['foph-idd-consultations', 'consultations', 'week', 'ili'],
  ].map(([sourceId, category, weekType, metric]) => ({
    sourceId,
    lines: [
      'valueCategory,temporal,temporal_type,georegion,agegroup,sex,incValue',
      `${category},2026-W53,${weekType},CH,all,all,3.25`,
      `${category},2026-W53,${weekType},CH,all,male,3`,
      `${category},2026-M12,month,CH,all,all,14`,
    ],
    expected: { [`CH ${metric} 2027-01-03`]: 3.25 },
  })),
  {
    sourceId: 'foph-idd-swabs',
    lines: [
      'valueCategory,temporal,temporal_type,georegion,pathogen,type,subtype,testResult,testResult_type,value',
      'detections,2026-W53,week,CH,respiratory_syncytial_virus,all,all,positive,pcr,12',
      'samples,2026-W53,week,CH,all,all,all,negative,pcr,30',
      'samples,2026-W53,week,CH,all,all,all,all,pcr,80',
    ],
    expected: { 'CH rsv 2027-01-03': '15% of 80' },
  },
  ...createOdisseLayouts('flu', 'grippe', 'Tous âges'),
  ...createOdisseLayouts('rsv', 'bronchiolite', '0 an'),
  ...createOdisseLayouts('covid', 'COVID-19', 'Tous âges'),
  {
    sourceId: 'spf-sumeau',
    delimiter: ';',
    lines: ['semaine;National_54', '2026-S52;NA', '2026-S53;1234,5'],
    expected: { 'FR covid 2027-01-03': 1234.5 },
  },
];
