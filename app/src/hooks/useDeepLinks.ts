import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { parseDeepLink, type DeepLink } from '../domain/deepLink';
import { setActivePlace } from '../store/slices/placesSlice';
import type { MainRoutes } from '../types/navigation.types';

const getRoutesAboveHome = (target: DeepLink['target']) => {
  if (target === 'home') {
    return [];
  }
  return [
    target === 'recap'
      ? { name: 'Recap' }
      : { name: 'PathogenDetail', params: { pathogen: target } },
  ];
};

export const useDeepLinks = (
  navigation: NavigationContainerRef<MainRoutes>,
  isReady: boolean,
) => {
  const { device, store } = useRuntime();
  useEffect(() => {
    if (!isReady) {
      return;
    }
    const openUrl = (url: string | null) => {
      const link = url === null ? null : parseDeepLink(url);
      const places = store.getState().places.items;
      if (!link || places.length === 0) {
        return;
      }
      const place = places.find(({ id }) => id === link.placeId);
      if (place) {
        store.dispatch(setActivePlace(place.id));
      }
      // A link to a removed place must not open another place's figures.
      const target = place || link.placeId === undefined ? link.target : 'home';
      navigation.resetRoot({
        routes: [{ name: 'Home' }, ...getRoutesAboveHome(target)],
      });
    };
    device.deepLinks
      .getInitialUrl()
      .then(openUrl, error => device.logError('getInitialUrl', error));
    return device.deepLinks.subscribe(openUrl);
  }, [device, isReady, navigation, store]);
};
