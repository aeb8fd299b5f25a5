import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

export const Pill = ({ text }: { text: string }) => {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.primaryTint }]}>
      <AppText variant="secondaryStrong" color="onPrimaryTint">
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
