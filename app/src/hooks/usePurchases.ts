import { useMutation, useQuery } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import { useRuntime } from '../contexts/RuntimeContext';
import {
  buyPlan,
  fetchProducts,
  restorePurchase,
} from '../services/purchaseService';
import type { Plan } from '../types/billing.types';

export const useProducts = () => {
  const runtime = useRuntime();
  const { data, isError, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: () => fetchProducts(runtime),
  });
  return { products: data, isError, retry: () => refetch() };
};

export const usePurchases = () => {
  const runtime = useRuntime();
  const { mutate, data, variables, isError, isPending } = useMutation({
    mutationFn: async (request: Plan | 'restore') =>
      request === 'restore'
        ? restorePurchase(runtime)
        : buyPlan(runtime, request),
    onSuccess: status => {
      if (status === 'purchased') {
        Toast.show({ text1: runtime.getLocale().t('billing.thanks') });
      }
    },
    onError: error => runtime.device.logError('purchase', error),
  });
  const outcome = isError ? ('failed' as const) : data;
  return {
    buy: (plan: Plan) => mutate(plan),
    restore: () => mutate('restore'),
    isBuying: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    /** How the last request ended, unless it unlocked the app. */
    outcome: outcome === 'purchased' ? undefined : outcome,
  };
};
