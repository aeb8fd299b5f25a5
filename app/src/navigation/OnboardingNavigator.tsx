import { yupResolver } from '@hookform/resolvers/yup';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';
import { onboardingSchema, type OnboardingValues } from '../domain/formSchemas';
import { EMPTY_PROFILE } from '../domain/profile';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { LanguageScreen } from '../screens/onboarding/LanguageScreen';
import { PermissionScreen } from '../screens/onboarding/PermissionScreen';
import { ProfileScreen } from '../screens/onboarding/ProfileScreen';
import { RegionScreen } from '../screens/onboarding/RegionScreen';
import type { OnboardingRoutes } from '../types/navigation.types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

export const OnboardingNavigator = () => {
  const stackOptions = useStackOptions();
  const form = useForm<OnboardingValues>({
    resolver: yupResolver(onboardingSchema),
    defaultValues: { disclaimerAccepted: false, profile: EMPTY_PROFILE },
  });
  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        <Stack.Screen name="Region" component={RegionScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Permission" component={PermissionScreen} />
      </Stack.Navigator>
    </FormProvider>
  );
};
