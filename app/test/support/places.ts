import { DEFAULT_ALERT_PREFS } from '../../src/domain/place';
import { EMPTY_PROFILE } from '../../src/domain/profile';

export const BAVARIA = { id: 'DE-BY', name: { en: 'Bavaria', de: 'Bayern' } };
export const BERLIN = { id: 'DE-BE', name: { en: 'Berlin' } };
export const AUSTRIA = { id: 'AT', name: { en: 'Austria', de: 'Österreich' } };

/** Adds 25 to every score. */
export const HIGH_RISK_PROFILE = { ageBand: '75+', conditions: ['heart'] };

export const buildPlaceDraft = (overrides = {}) => ({
  label: '',
  region: BAVARIA,
  profile: EMPTY_PROFILE,
  alertPrefs: DEFAULT_ALERT_PREFS,
  ...overrides,
});
