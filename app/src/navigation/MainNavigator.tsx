import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { useEntitlement } from '../hooks/usePurchases';
import { HomeScreen } from '../screens/main/HomeScreen';
import type { MainRoutes } from '../types/navigation.types';
import { createLazyScreen } from './createLazyScreen';
import { useStackOptions } from './useStackOptions';

const AlertHistory = createLazyScreen('AlertHistoryScreen');
const Outbreaks = createLazyScreen('OutbreaksScreen');
const PathogenDetail = createLazyScreen('PathogenDetailScreen');
const Paywall = createLazyScreen('PaywallScreen');
const Recap = createLazyScreen('RecapScreen');
const Recommendations = createLazyScreen('RecommendationsScreen');
const Report = createLazyScreen('ReportScreen');
const SourcePage = createLazyScreen('SourcePageScreen');
const About = createLazyScreen('AboutScreen');
const Article = createLazyScreen('ArticleScreen');
const EditPlace = createLazyScreen('EditPlaceScreen');
const EditProfile = createLazyScreen('EditProfileScreen');
const EditRegion = createLazyScreen('EditRegionScreen');
const Places = createLazyScreen('PlacesScreen');
const Settings = createLazyScreen('SettingsScreen');
const Sources = createLazyScreen('SourcesScreen');
const Subscription = createLazyScreen('SubscriptionScreen');

const Stack = createNativeStackNavigator<MainRoutes>();

const TAB_OPTIONS: NativeStackNavigationOptions = {
  animation: 'none',
  gestureEnabled: false,
};

const EntitlementGate = ({ children }: PropsWithChildren) =>
  useEntitlement().isLocked ? <Paywall /> : children;

const renderGated = ({ children }: PropsWithChildren) => (
  <EntitlementGate>{children}</EntitlementGate>
);

const renderUngated = ({ children }: PropsWithChildren) => <>{children}</>;

/** Every screen is behind the paywall, however it is reached, unless it is in the ungated group. */
export const MainNavigator = () => (
  <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderGated}>
    <Stack.Screen name="Home" component={HomeScreen} options={TAB_OPTIONS} />
    <Stack.Screen name="Recap" component={Recap} options={TAB_OPTIONS} />
    <Stack.Screen
      name="Outbreaks"
      component={Outbreaks}
      options={TAB_OPTIONS}
    />
    <Stack.Screen name="PathogenDetail" component={PathogenDetail} />
    <Stack.Screen name="Recommendations" component={Recommendations} />
    <Stack.Screen name="AlertHistory" component={AlertHistory} />
    <Stack.Screen name="Report" component={Report} />
    <Stack.Screen name="SourcePage" component={SourcePage} />
    <Stack.Group screenLayout={renderUngated}>
      <Stack.Screen
        name="Settings"
        component={Settings}
        options={TAB_OPTIONS}
      />
      <Stack.Screen name="EditRegion" component={EditRegion} />
      <Stack.Screen name="EditProfile" component={EditProfile} />
      <Stack.Screen name="Places" component={Places} />
      <Stack.Screen name="EditPlace" component={EditPlace} />
      <Stack.Screen name="Subscription" component={Subscription} />
      <Stack.Screen name="About" component={About} />
      <Stack.Screen name="Sources" component={Sources} />
      <Stack.Screen name="Article" component={Article} />
    </Stack.Group>
  </Stack.Navigator>
);
