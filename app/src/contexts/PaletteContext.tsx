import { createContext } from 'react';
import type { Palette } from '../theme/palettes';
import { useRequiredContext } from './useRequiredContext';

export const PaletteContext = createContext<Palette | null>(null);

export const usePalette = () =>
  useRequiredContext(PaletteContext, 'PaletteContext');
