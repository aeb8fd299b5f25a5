import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { CAPPED_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Footer } from '../navigation/Footer';
import { BaseModal } from './BaseModal';

interface SheetModalProps extends PropsWithChildren {
  title: string;
  isVisible: boolean;
  onClose(): void;
  isFullHeight?: boolean;
  footer?: ReactNode;
}

export const SheetModal = ({
  title,
  isVisible,
  onClose,
  isFullHeight = false,
  footer,
  children,
}: SheetModalProps) => {
  const { t } = useLocale();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <BaseModal
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      justifyContent="flex-end"
    >
      <View
        style={[
          styles.sheet,
          isFullHeight && layout.fill,
          {
            marginTop: insets.top + SPACING.xl,
            backgroundColor: palette.page,
            borderColor: palette.border,
          },
        ]}
      >
        <View style={[layout.row, styles.titleRow]}>
          <AppText
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
            style={layout.fill}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
        <Footer>{footer}</Footer>
      </View>
    </BaseModal>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  titleRow: {
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
});
