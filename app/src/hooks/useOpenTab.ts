import { useNavigation } from '@react-navigation/native';
import type { MainNavigation, TabName } from '../types/navigation.types';

/** Other tabs sit on top of Home, so Android's back button returns there. */
export const useOpenTab = () => {
  const navigation = useNavigation<MainNavigation>();
  return (tab: TabName) =>
    navigation.dispatch(state => ({
      type: 'RESET',
      payload: {
        routes: [
          ...state.routes.slice(0, 1),
          ...(tab === 'Home' ? [] : [{ name: tab }]),
        ],
      },
    }));
};
