import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { OutbreakReport, Pathogen } from '@tidemark/core';

export type TabName = 'Home' | 'Recap' | 'Outbreaks' | 'Settings';

export type MainRoutes = Record<TabName, undefined> & {
  PathogenDetail: { pathogen: Pathogen };
  Recommendations: undefined;
  AlertHistory: undefined;
  Report: { report: OutbreakReport };
  SourcePage: { url: string; title: string };
  EditRegion: undefined;
  EditProfile: undefined;
  Places: undefined;
  EditPlace: { placeId?: number };
  Subscription: undefined;
  About: undefined;
  Sources: undefined;
  Article: { article: 'method' | 'privacy' | 'terms' };
};

export type OnboardingRoutes = Record<
  'Language' | 'Disclaimer' | 'Region' | 'Profile' | 'Permission',
  undefined
>;

export type MainNavigation = NativeStackNavigationProp<MainRoutes>;
export type MainScreenProps<Name extends keyof MainRoutes> =
  NativeStackScreenProps<MainRoutes, Name>;
export type OnboardingScreenProps<Name extends keyof OnboardingRoutes> =
  NativeStackScreenProps<OnboardingRoutes, Name>;
