import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../contexts/PaletteContext';
import { SPACING } from '../../theme/metrics';

/** Keeps a screen's main action in view. Without children it only clears the home bar. */
export const Footer = ({ children }: PropsWithChildren) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!children) {
    return <View style={{ height: insets.bottom }} />;
  }
  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: insets.bottom + SPACING.md,
          backgroundColor: palette.surface,
          borderColor: palette.border,
        },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
