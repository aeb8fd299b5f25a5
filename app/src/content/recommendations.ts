import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons/static';
import type { Level, Pathogen } from '@tidemark/core';
import type english from '../i18n/locales/en.json';

/** `child` is ages 0 to 17, `underFive` ages 0 to 4 and `fiveAndOver` the rest. */
export type Audience =
  | 'general'
  | 'over60'
  | 'condition'
  | 'child'
  | 'underFive'
  | 'fiveAndOver'
  | 'pregnancy'
  | 'immunocompromised';

export interface Recommendation {
  /** The text's key under `advice`. */
  id: keyof (typeof english)['advice'];
  pathogen: Pathogen | 'all';
  minLevel: Level;
  audiences: Audience[];
  /** Also the topic: the top three never share one. */
  icon: MaterialIconsIconName;
  /** The authorities whose public guidance supports the text. */
  authorities: string;
}

type RecommendationRow = [
  id: Recommendation['id'],
  pathogen: Recommendation['pathogen'],
  minLevel: Level,
  audiences: Audience[],
  icon: MaterialIconsIconName,
  authorities: string,
];

const AT_RISK: Audience[] = ['over60', 'condition'];

// prettier-ignore
const RANKED_ROWS: RecommendationRow[] = [
  ['maskCrowds', 'all', 'high', ['fiveAndOver'], 'masks', 'WHO'],
  ['playDates', 'all', 'veryHigh', ['child'], 'event', 'CDC, WHO'],
  ['phoneInstead', 'flu', 'veryHigh', AT_RISK, 'groups', 'RKI'],
  ['fluAtHome', 'flu', 'high', ['immunocompromised'], 'home', 'RKI'],
  ['newbornVisitors', 'rsv', 'moderate', ['underFive'], 'child-friendly', 'NHS'],
  ['callEarly', 'all', 'moderate', AT_RISK, 'call', 'CDC, NHS'],
  ['pregnancyVaccines', 'all', 'low', ['pregnancy'], 'vaccines', 'RKI, NHS'],
  ['covidTest', 'covid', 'high', AT_RISK, 'science', 'CDC'],
  ['fluVaccineLate', 'flu', 'moderate', AT_RISK, 'vaccines', 'WHO, RKI'],
  ['cleanToys', 'rsv', 'moderate', ['underFive'], 'toys', 'NHS'],
  ['airRooms', 'all', 'moderate', ['general'], 'air', 'RKI, WHO'],
  ['daycare', 'rsv', 'moderate', ['underFive'], 'home', 'RKI'],
  ['keepDistance', 'all', 'moderate', AT_RISK, 'social-distance', 'RKI, WHO'],
  ['postponeVisit', 'all', 'moderate', ['general'], 'elderly', 'RKI'],
  ['maskWhenIll', 'all', 'high', ['fiveAndOver'], 'masks', 'RKI, WHO'],
  ['cleanSurfaces', 'all', 'high', ['general'], 'cleaning-services', 'CDC, NHS'],
  ['delayTravel', 'all', 'high', ['general'], 'luggage', 'WHO'],
  ['careHomeMask', 'flu', 'high', ['fiveAndOver'], 'masks', 'WHO'],
  ['vaccineTakesTime', 'flu', 'veryHigh', ['general'], 'vaccines', 'RKI, CDC'],
  ['handsOffFace', 'all', 'moderate', ['general'], 'back-hand', 'NHS, RKI'],
  ['fluVaccine', 'flu', 'low', AT_RISK, 'vaccines', 'RKI, WHO'],
  ['covidVaccine', 'covid', 'low', AT_RISK, 'vaccines', 'RKI'],
  ['rsvVaccine', 'rsv', 'low', AT_RISK, 'vaccines', 'RKI, NHS, CDC'],
  ['rsvBabyProtection', 'rsv', 'low', ['underFive'], 'vaccines', 'RKI, CDC'],
  ['fluVaccineChild', 'flu', 'low', ['child'], 'vaccines', 'CDC, RKI'],
  ['washHands', 'all', 'low', ['general'], 'wash', 'NHS, WHO'],
  ['smokeFreeBaby', 'rsv', 'low', ['underFive'], 'smoke-free', 'NHS'],
  ['stayHome', 'all', 'low', ['general'], 'home', 'RKI, WHO'],
  ['coverCoughs', 'all', 'low', ['general'], 'sick', 'NHS, RKI'],
  ['fluVaccineCarer', 'flu', 'low', ['general'], 'vaccines', 'WHO, CDC'],
];

// prettier-ignore
const HELP_ROWS: RecommendationRow[] = [
  ['helpEmergency', 'all', 'low', ['general'], 'emergency', 'NHS'],
  ['helpEmergencyChild', 'all', 'low', ['child'], 'emergency', 'NHS'],
  ['helpBabyFeeding', 'all', 'low', ['underFive'], 'child-care', 'NHS'],
  ['helpBabyFever', 'all', 'low', ['underFive'], 'thermostat', 'NHS'],
  ['helpNotImproving', 'all', 'low', ['general'], 'call', 'NHS, CDC'],
  ['helpConditionWorse', 'all', 'low', ['condition'], 'medical-services', 'CDC'],
];

const toRecommendation = ([
  id,
  pathogen,
  minLevel,
  audiences,
  icon,
  authorities,
]: RecommendationRow): Recommendation => ({
  id,
  pathogen,
  minLevel,
  audiences,
  icon,
  authorities,
});

/** In editorial order, most useful first. */
export const RECOMMENDATIONS = RANKED_ROWS.map(toRecommendation);

/** "When to get help", which is never ranked. */
export const HELP_RECOMMENDATIONS = HELP_ROWS.map(toRecommendation);
