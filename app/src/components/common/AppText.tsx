import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../../theme/layout';
import type { ColorRole } from '../../theme/palettes';
import { textStyles } from '../../theme/textStyles';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorRole;
  isCentered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) => {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        textStyles[variant],
        layout.shrink,
        isCentered && layout.centeredText,
        { color: palette[color] },
        style,
      ]}
    />
  );
};
