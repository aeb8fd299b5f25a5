import { OUTBREAK_PATHOGENS, type OutbreakPathogen } from '@tidemark/core';
import { createTermPattern, normalizeText } from './termPattern';

const MERS_TERMS = ['MERS', 'Middle East(ern)? respiratory syndrome'];

const BIRD_FLU_TERMS = [
  '(avian|bird) (flu|influenza)',
  'HPAI',
  'H(5|7|9|10)(N\\d+|Nx)?',
  'H3N8',
];

const OTHER_DISEASE_TERMS = `
  adenovirus, anthrax, botulism, brucell\\w+, campylobacter\\w*, C(andida|\\.)? auris,
  chikungunya, chickenpox, cholera, cryptosporidi\\w+, cyclospor\\w+, dengue,
  diphtheria, E\\.? ?coli, ebola\\w*, encephalitis, enterovirus, gonorrho?ea,
  Haemophilus, ha?emorrhagic fever, hantavirus, hepatitis, hMPV, metapneumovirus,
  Lassa, legionell\\w+, legionnaires, leptospirosis, listeri\\w+, malaria, Marburg,
  measles, mening\\w+, (m|monkey)pox, mumps, mycoplasma, Nipah, norovirus,
  Oropouche, parainfluenza, pertussis, plague, polio\\w*, psittacosis, rabies,
  rotavirus, rubella, salmonell\\w+, shigell\\w+, STEC, strep(tococc\\w+)?, syphilis,
  tuberculosis, TB, typhoid, vibrio\\w*, West Nile, whooping cough, Zika,
  (Rift Valley|scarlet|yellow) fever, (Sudan|Bundibugyo) virus, stomach flu,
  of (unknown|undetermined) (a?etiology|cause|origin)`
  .trim()
  .split(/,\s+/);

const PATTERNS: Record<OutbreakPathogen, RegExp> = {
  flu: createTermPattern([
    '(?<!stomach |Haemophilus )(flu|influenza)(?! like)',
    'H\\d+N\\d+v?',
    ...BIRD_FLU_TERMS,
  ]),
  rsv: createTermPattern(['RSV', 'respiratory syncytial']),
  covid: createTermPattern([
    'COVID(19)?',
    'SARS CoV ?2',
    '2019 nCoV',
    'coronavirus disease 2019',
  ]),
  other: createTermPattern([...MERS_TERMS, ...OTHER_DISEASE_TERMS]),
};

const BIRD_FLU = createTermPattern(BIRD_FLU_TERMS);
const MERS = createTermPattern(MERS_TERMS);
const CORONAVIRUS = createTermPattern(['coronavirus']);

/** The pathogens that `text` names, with `other` for any other disease. */
export const findPathogens = (text: string): OutbreakPathogen[] => {
  const normalized = normalizeText(text);
  const impliesCovid = CORONAVIRUS.test(normalized) && !MERS.test(normalized);
  return OUTBREAK_PATHOGENS.filter(
    pathogen =>
      PATTERNS[pathogen].test(normalized) ||
      (pathogen === 'covid' && impliesCovid),
  );
};

export const mentionsBirdFlu = (text: string): boolean =>
  BIRD_FLU.test(normalizeText(text));
