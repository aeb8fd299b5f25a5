// These need the chart, form and country picker libraries, which Home does not.
export { PathogenDetailScreen } from '../screens/main/PathogenDetailScreen';
export { EditPlaceScreen } from '../screens/settings/EditPlaceScreen';
export { EditProfileScreen } from '../screens/settings/EditProfileScreen';
export { EditRegionScreen } from '../screens/settings/EditRegionScreen';
export { OnboardingNavigator } from './OnboardingNavigator';
