import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconRowProps {
  icon: IconName;
  text: string;
  note?: string;
  color?: 'primary' | 'danger';
}

export const IconRow = ({
  icon,
  text,
  note,
  color = 'primary',
}: IconRowProps) => {
  const palette = usePalette();
  return (
    <View style={[layout.row, styles.row]}>
      <View style={[styles.tile, { backgroundColor: palette[`${color}Tint`] }]}>
        <Icon name={icon} color={color} />
      </View>
      <View style={layout.fill}>
        <AppText>{text}</AppText>
        {note && (
          <AppText variant="caption" color="textMuted">
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs / 2 },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
