import { useSelector } from 'react-redux';
import type { RootState } from './rootReducer';

export const useRootSelector = useSelector.withTypes<RootState>();
