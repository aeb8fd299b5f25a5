import { createContext } from 'react';
import type { Runtime } from '../runtime/createRuntime';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = () =>
  useRequiredContext(RuntimeContext, 'RuntimeContext');
