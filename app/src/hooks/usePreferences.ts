import { useDispatch } from 'react-redux';
import { useRootSelector } from '../store/hooks';
import {
  updatePreferences,
  type Preferences,
} from '../store/slices/settingsSlice';

export const usePreferences = () => {
  const dispatch = useDispatch();

  return {
    theme: useRootSelector(state => state.settings.theme),
    recapDay: useRootSelector(state => state.settings.recapDay),
    updatePreferences: (changes: Partial<Preferences>) =>
      dispatch(updatePreferences(changes)),
  };
};
