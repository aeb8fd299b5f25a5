import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

export const ListSection = ({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) => {
  const palette = usePalette();
  return (
    <View>
      {title && (
        <AppText
          role="heading"
          variant="bodyStrong"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View
        style={[
          styles.rows,
          { backgroundColor: palette.border, borderColor: palette.border },
        ]}
      >
        {Children.map(
          children,
          row =>
            row && (
              <View style={{ backgroundColor: palette.surface }}>{row}</View>
            ),
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  title: { marginVertical: SPACING.sm, marginHorizontal: SPACING.xs },
  // The gap lets the border colour show as a rule between rows.
  rows: {
    gap: 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
