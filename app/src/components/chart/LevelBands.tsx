import { LEVELS } from '@tidemark/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../../theme/layout';
import { CAPPED_FONT_SCALE, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';

export const PLOT_HEIGHT = 192;
/** Room for a dot at score 0 or 100. */
export const PLOT_INSET = 8;

/** Draws the four level bands behind `children`, with their names to the left. */
export const LevelBands = ({ children }: PropsWithChildren) => {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.column, styles.bands]}>
        {LEVELS.map(level => (
          <View
            key={level}
            style={[
              layout.fill,
              { backgroundColor: palette.levels[level].band },
            ]}
          />
        ))}
      </View>
      <View style={[styles.column, styles.names]}>
        {LEVELS.map(level => (
          <AppText
            key={level}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
          >
            {t(`level.${level}`)}
          </AppText>
        ))}
      </View>
      <View style={layout.fill}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  column: {
    flexDirection: 'column-reverse',
    height: PLOT_HEIGHT - 2 * PLOT_INSET,
    marginTop: PLOT_INSET,
  },
  bands: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: SPACING.sm,
    overflow: 'hidden',
  },
  names: { justifyContent: 'space-around', paddingLeft: SPACING.sm },
});
