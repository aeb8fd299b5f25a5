import { createLookup } from '../parsing/row';

/** FluNet's codes for the areas of Europe, North America and Asia that need it. */
export const REGION_BY_CODE = createLookup({
  ALB: 'AL',
  BLR: 'BY',
  MDA: 'MD',
  MKD: 'MK',
  MNE: 'ME',
  RUS: 'RU',
  SRB: 'RS',
  UKR: 'UA',
  XKX: 'XK',
  X10: 'GB-WLS',
  X11: 'GB-NIR',
  X12: 'GB-SCT',

  BLZ: 'BZ',
  CRI: 'CR',
  CUB: 'CU',
  DOM: 'DO',
  GTM: 'GT',
  HND: 'HN',
  HTI: 'HT',
  JAM: 'JM',
  NIC: 'NI',
  PAN: 'PA',
  SLV: 'SV',

  AFG: 'AF',
  ARE: 'AE',
  ARM: 'AM',
  AZE: 'AZ',
  BGD: 'BD',
  BHR: 'BH',
  BRN: 'BN',
  BTN: 'BT',
  CHN: 'CN',
  GEO: 'GE',
  HKG: 'HK',
  IDN: 'ID',
  IND: 'IN',
  IRN: 'IR',
  IRQ: 'IQ',
  ISR: 'IL',
  JOR: 'JO',
  KAZ: 'KZ',
  KGZ: 'KG',
  KHM: 'KH',
  KOR: 'KR',
  KWT: 'KW',
  LAO: 'LA',
  LBN: 'LB',
  LKA: 'LK',
  MDV: 'MV',
  MNG: 'MN',
  MYS: 'MY',
  NPL: 'NP',
  OMN: 'OM',
  PAK: 'PK',
  PHL: 'PH',
  QAT: 'QA',
  SAU: 'SA',
  SGP: 'SG',
  THA: 'TH',
  TJK: 'TJ',
  TLS: 'TL',
  TUR: 'TR',
  UZB: 'UZ',
  VNM: 'VN',
});

/** Hong Kong publishes its own flu figures, but none for RSV. */
export const FLU_REGIONS = [...REGION_BY_CODE.values()].filter(
  regionId => regionId !== 'HK',
);

/** The areas that reported RSV to FluNet in 2021 or 2022. */
export const RSV_REGIONS =
  `AE AM BH BY BZ CR DO GB-NIR GB-SCT GB-WLS GE GT HK HN IL IN KR MD ME MN MY NI
   OM PA PH QA RS RU SA SV TH TL TR UA UZ XK`.split(/\s+/);
