import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS = {
  filled: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  outlined: { fill: 'surface', border: 'primary', text: 'primary' },
  danger: { fill: 'danger', border: 'danger', text: 'onPrimary' },
} as const;

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) => {
  const palette = usePalette();
  const { fill, border, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[text]} />}
      <AppText variant="bodyStrong" color={text} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
