import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { usePalette } from '../contexts/PaletteContext';
import { useDeepLinks } from '../hooks/useDeepLinks';
import { useIsOnboarded } from '../hooks/useOnboarding';
import type { MainRoutes } from '../types/navigation.types';
import { createFormScreen, preloadScreens } from './lazyScreens';
import { MainNavigator } from './MainNavigator';

/** After Home has been drawn, and before a likely first tap. */
const PRELOAD_DELAY_MS = 300;

const OnboardingNavigator = createFormScreen('OnboardingNavigator');

export const RootNavigator = () => {
  const palette = usePalette();
  const isOnboarded = useIsOnboarded();
  const navigation = useNavigationContainerRef<MainRoutes>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigation, isReady);
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.isDark,
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {isOnboarded ? <MainNavigator /> : <OnboardingNavigator />}
    </NavigationContainer>
  );
};
