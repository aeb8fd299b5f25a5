import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { useEntitlement } from '../hooks/usePurchases';
import { AlertHistoryScreen } from '../screens/main/AlertHistoryScreen';
import { HomeScreen } from '../screens/main/HomeScreen';
import { OutbreaksScreen } from '../screens/main/OutbreaksScreen';
import { PaywallScreen } from '../screens/main/PaywallScreen';
import { RecapScreen } from '../screens/main/RecapScreen';
import { RecommendationsScreen } from '../screens/main/RecommendationsScreen';
import { ReportScreen } from '../screens/main/ReportScreen';
import { SourcePageScreen } from '../screens/main/SourcePageScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ArticleScreen } from '../screens/settings/ArticleScreen';
import { PlacesScreen } from '../screens/settings/PlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SourcesScreen } from '../screens/settings/SourcesScreen';
import { SubscriptionScreen } from '../screens/settings/SubscriptionScreen';
import type { MainRoutes } from '../types/navigation.types';
import { createLazyScreen } from './createLazyScreen';
import { useStackOptions } from './useStackOptions';

const PathogenDetailScreen = createLazyScreen(
  screens => screens.PathogenDetailScreen,
);
const EditPlaceScreen = createLazyScreen(screens => screens.EditPlaceScreen);
const EditProfileScreen = createLazyScreen(
  screens => screens.EditProfileScreen,
);
const EditRegionScreen = createLazyScreen(screens => screens.EditRegionScreen);

const Stack = createNativeStackNavigator<MainRoutes>();

const TAB_OPTIONS: NativeStackNavigationOptions = {
  animation: 'none',
  gestureEnabled: false,
};

const EntitlementGate = ({ children }: PropsWithChildren) =>
  useEntitlement().isLocked ? <PaywallScreen /> : children;

const renderGated = ({ children }: PropsWithChildren) => (
  <EntitlementGate>{children}</EntitlementGate>
);

const renderUngated = ({ children }: PropsWithChildren) => <>{children}</>;

/** Every screen is behind the paywall, however it is reached, unless it is in the ungated group. */
export const MainNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderGated}>
    <Stack.Screen name="Home" component={HomeScreen} options={TAB_OPTIONS} />
    <Stack.Screen name="Recap" component={RecapScreen} options={TAB_OPTIONS} />
    <Stack.Screen
      name="Outbreaks"
      component={OutbreaksScreen}
      options={TAB_OPTIONS}
    />
    <Stack.Screen name="PathogenDetail" component={PathogenDetailScreen} />
    <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
    <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="SourcePage" component={SourcePageScreen} />
    <Stack.Group screenLayout={renderUngated}>
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={TAB_OPTIONS}
      />
      <Stack.Screen name="EditRegion" component={EditRegionScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
    </Stack.Group>
  </Stack.Navigator>
);
