import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { useEntitlement } from '../hooks/useEntitlement';
import { HomeScreen } from '../screens/main/HomeScreen';
import type { MainRoutes } from '../types/navigation.types';
import { createContentScreen, createFormScreen } from './lazyScreens';
import { useStackOptions } from './useStackOptions';

const AlertHistory = createContentScreen('AlertHistoryScreen');
const Outbreaks = createContentScreen('OutbreaksScreen');
const PathogenDetail = createContentScreen('PathogenDetailScreen');
const Paywall = createContentScreen('PaywallScreen');
const Recap = createContentScreen('RecapScreen');
const Recommendations = createContentScreen('RecommendationsScreen');
const Report = createContentScreen('ReportScreen');
const SourcePage = createContentScreen('SourcePageScreen');
const About = createContentScreen('AboutScreen');
const Article = createContentScreen('ArticleScreen');
const EditPlace = createFormScreen('EditPlaceScreen');
const EditProfile = createFormScreen('EditProfileScreen');
const EditRegion = createFormScreen('EditRegionScreen');
const Places = createContentScreen('PlacesScreen');
const Settings = createContentScreen('SettingsScreen');
const Sources = createContentScreen('SourcesScreen');
const Subscription = createContentScreen('SubscriptionScreen');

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
