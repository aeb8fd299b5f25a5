import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../../theme/layout';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface OptionRowProps extends PropsWithChildren {
  /** A `button` opens further options. */
  role: keyof typeof ROLE_ICONS;
  label: string;
  value?: string;
  isSelected: boolean;
  onPress(): void;
}

const ROLE_ICONS = {
  radio: {
    selected: 'radio-button-checked',
    unselected: 'radio-button-unchecked',
  },
  checkbox: { selected: 'check-box', unselected: 'check-box-outline-blank' },
  button: { selected: 'map', unselected: 'map' },
} as const;

export const OptionRow = ({
  role,
  label,
  value,
  isSelected,
  onPress,
  children,
}: OptionRowProps) => {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.row,
        {
          backgroundColor: palette.surface,
          borderColor: isSelected ? palette.primary : palette.border,
        },
      ]}
    >
      <Icon
        name={ROLE_ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'primary' : 'controlBorder'}
      />
      <View style={layout.fill}>
        <View style={[layout.wrapRow, layout.spread]}>
          <AppText variant="bodyStrong">{label}</AppText>
          {value && <AppText variant="heading">{value}</AppText>}
        </View>
        {children}
      </View>
      {role === 'button' && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
