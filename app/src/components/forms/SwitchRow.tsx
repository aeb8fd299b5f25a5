import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is one switch, for thumbs and for screen readers. */
export const SwitchRow = ({ label, hint, value, onChange }: SwitchRowProps) => {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={layout.listRow}
    >
      <View style={layout.fill}>
        <AppText>{label}</AppText>
        {hint && (
          <AppText variant="secondary" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          { backgroundColor: value ? palette.primary : palette.controlBorder },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.onPrimary }]} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
