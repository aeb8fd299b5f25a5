import { cdcNhsn } from './cdc/nhsn';
import { cdcNssp } from './cdc/nssp';
import { cdcNwss } from './cdc/nwss';
import { chpCovidExpress, chpFluExpress } from './chp/express';
import { ervissConsultations } from './ecdc/consultations';
import {
  ervissHospitals,
  ervissLaboratories,
  ervissSentinel,
} from './ecdc/virology';
import {
  fophConsultations,
  fophCovidCases,
  fophFluCases,
} from './foph/incidence';
import { fophSwabs } from './foph/swabs';
import { fophWastewater } from './foph/wastewater';
import { createJihsIdwr } from './jihs/idwr';
import { phacRvdss } from './phac/rvdss';
import { phacWastewater } from './phac/wastewater';
import { rkiAmelag } from './rki/amelag';
import { rkiCovid, rkiCovidStates } from './rki/covid';
import { rkiGrippeWeb } from './rki/grippeWeb';
import { rkiInfluenza, rkiRsv } from './rki/notifiedCases';
import { mexicoSisver } from './sisver/sisver';
import type { Source } from './source.types';
import { ODISSE_SOURCES } from './spf/odisse';
import { spfSumeau } from './spf/sumeau';
import { TAIWAN_SOURCES } from './taiwan/visits';
import { UKHSA_SOURCES } from './ukhsa/dashboard';
import { whoFluNet } from './who/fluNet';

interface SourceSettings {
  /** FluNet's terms may forbid commercial use, so the operator opts in. */
  includeFluNet: boolean;
  /** The directory that holds Japan's yearly directories. It moves often. */
  jihsBaseUrl?: string;
}

/** Of two series with the same scope and use, the earlier one is preferred. */
export const createSources = ({
  includeFluNet,
  jihsBaseUrl,
}: SourceSettings): Source[] => [
  rkiInfluenza,
  rkiRsv,
  rkiCovid,
  rkiCovidStates,
  rkiAmelag,
  rkiGrippeWeb,
  ervissLaboratories,
  ervissSentinel,
  ervissHospitals,
  ervissConsultations,
  cdcNhsn,
  cdcNwss,
  cdcNssp,
  phacRvdss,
  phacWastewater,
  mexicoSisver,
  createJihsIdwr(jihsBaseUrl),
  chpFluExpress,
  chpCovidExpress,
  ...TAIWAN_SOURCES,
  ...UKHSA_SOURCES,
  fophFluCases,
  fophCovidCases,
  fophSwabs,
  fophConsultations,
  fophWastewater,
  ...ODISSE_SOURCES,
  spfSumeau,
  ...(includeFluNet ? [whoFluNet] : []),
];
