import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { CARD_SHADOW, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  stripeColor?: string;
  onPress?(): void;
  /** Spoken instead of the content of a pressable card. */
  label?: string;
}

export const Card = ({
  title,
  stripeColor,
  onPress,
  label,
  children,
}: CardProps) => {
  const palette = usePalette();
  const style = [
    styles.card,
    { backgroundColor: palette.surface, borderColor: palette.border },
  ];
  const content = (
    <>
      {stripeColor && (
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      )}
      {title && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
