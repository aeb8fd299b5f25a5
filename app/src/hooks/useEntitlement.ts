import { shallowEqual } from 'react-redux';
import { useRootSelector } from '../store/hooks';
import { selectEntitlement, selectIsAwaitingStore } from '../store/selectors';

export const useEntitlement = () =>
  useRootSelector(selectEntitlement, shallowEqual);

export const useIsAwaitingStore = () => useRootSelector(selectIsAwaitingStore);
