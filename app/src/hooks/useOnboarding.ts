import { useRuntime } from '../contexts/RuntimeContext';
import { DEFAULT_ALERT_PREFS, type PlaceRegion } from '../domain/place';
import type { Profile } from '../domain/profile';
import { completeOnboarding } from '../store/actions';
import { useRootSelector } from '../store/hooks';

export const useIsOnboarded = () =>
  useRootSelector(state => state.settings.onboardedAt !== null);

export const useCompleteOnboarding = () => {
  const { store, getNow } = useRuntime();
  return (region: PlaceRegion, profile: Profile) =>
    store.dispatch(
      completeOnboarding({
        draft: { label: '', region, profile, alertPrefs: DEFAULT_ALERT_PREFS },
        now: getNow(),
      }),
    );
};

/** False after "Delete all local data", which keeps the trial's start, and for a past buyer. */
export const useIsTrialAvailable = () =>
  useRootSelector(
    ({ entitlement }) =>
      entitlement.trialStart === null && entitlement.purchase === null,
  );
