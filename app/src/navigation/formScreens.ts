// The screens that need the form and picker libraries.
export { EditPlaceScreen } from '../screens/settings/EditPlaceScreen';
export { EditProfileScreen } from '../screens/settings/EditProfileScreen';
export { EditRegionScreen } from '../screens/settings/EditRegionScreen';
export { OnboardingNavigator } from './OnboardingNavigator';
