import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { usePalette } from '../../contexts/PaletteContext';
import type { ColorRole } from '../../theme/palettes';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the text or label beside it carries the meaning. */
export const Icon = ({ name, size = 24, color = 'text' }: IconProps) => {
  const palette = usePalette();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={palette[color]} />
  );
};
