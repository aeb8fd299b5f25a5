import { LEVELS } from '@tidemark/core';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { CAPPED_FONT_SCALE, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';

/** The chart's background: four bands of equal height, each with its name. */
export const LevelBands = ({ inset }: { inset: number }) => {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <View style={[styles.bands, { top: inset, bottom: inset }]}>
      {LEVELS.map(level => (
        <View
          key={level}
          style={[styles.band, { backgroundColor: palette.levels[level].band }]}
        >
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
          >
            {t(`level.${level}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bands: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'column-reverse',
    borderRadius: SPACING.sm,
    overflow: 'hidden',
  },
  band: { flex: 1, paddingHorizontal: SPACING.sm, paddingTop: 2 },
});
