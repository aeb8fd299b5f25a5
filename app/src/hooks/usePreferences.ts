import { useDispatch } from 'react-redux';
import { useRootSelector } from '../store/hooks';
import {
  updatePreferences,
  type Preferences,
} from '../store/slices/settingsSlice';

export const usePreferences = () => {
  const dispatch = useDispatch();
  const { theme, recapDay } = useRootSelector(state => state.settings);
  return {
    theme,
    recapDay,
    updatePreferences: (changes: Partial<Preferences>) =>
      dispatch(updatePreferences(changes)),
  };
};
