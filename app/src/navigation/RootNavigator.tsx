import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { usePalette } from '../contexts/PaletteContext';
import { useDeepLinks } from '../hooks/useDeepLinks';
import { useForegroundSync } from '../hooks/useForegroundSync';
import { useIsOnboarded } from '../hooks/useOnboarding';
import type { MainRoutes } from '../types/navigation.types';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

export const RootNavigator = () => {
  const palette = usePalette();
  const isOnboarded = useIsOnboarded();
  const navigation = useNavigationContainerRef<MainRoutes>();
  const [isReady, setIsReady] = useState(false);
  useForegroundSync();
  useDeepLinks(navigation, isReady);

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
