// Every screen without a form, except Home, which must not wait for them.
export { AlertHistoryScreen } from '../screens/main/AlertHistoryScreen';
export { OutbreaksScreen } from '../screens/main/OutbreaksScreen';
export { PathogenDetailScreen } from '../screens/main/PathogenDetailScreen';
export { PaywallScreen } from '../screens/main/PaywallScreen';
export { RecapScreen } from '../screens/main/RecapScreen';
export { RecommendationsScreen } from '../screens/main/RecommendationsScreen';
export { ReportScreen } from '../screens/main/ReportScreen';
export { SourcePageScreen } from '../screens/main/SourcePageScreen';
export { AboutScreen } from '../screens/settings/AboutScreen';
export { ArticleScreen } from '../screens/settings/ArticleScreen';
export { PlacesScreen } from '../screens/settings/PlacesScreen';
export { SettingsScreen } from '../screens/settings/SettingsScreen';
export { SourcesScreen } from '../screens/settings/SourcesScreen';
export { SubscriptionScreen } from '../screens/settings/SubscriptionScreen';
