import { useRootSelector } from '../store/hooks';

export const useHasSaveError = () =>
  useRootSelector(state => state.device.hasSaveError);
