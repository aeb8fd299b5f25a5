import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';

export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
});
