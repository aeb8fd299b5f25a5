import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import { CAPPED_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ScrollPage } from '../navigation/ScrollPage';
import { BaseModal } from './BaseModal';

interface ConfirmModalProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
  title: string;
  text: string;
  confirmLabel: string;
}

/** Asks before an action that destroys data. */
export const ConfirmModal = ({
  title,
  text,
  confirmLabel,
  isVisible,
  onConfirm,
  onCancel,
}: ConfirmModalProps) => {
  const { t } = useLocale();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <BaseModal
      label={title}
      isVisible={isVisible}
      onClose={onCancel}
      justifyContent="center"
    >
      <View
        style={[
          styles.dialog,
          {
            marginVertical: Math.max(insets.top, insets.bottom) + SPACING.lg,
            backgroundColor: palette.surface,
          },
        ]}
      >
        <ScrollPage>
          <View style={[styles.disc, { backgroundColor: palette.dangerTint }]}>
            <Icon name="delete-outline" size={32} color="danger" />
          </View>
          <AppText
            role="heading"
            variant="headline"
            isCentered
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText color="textMuted" isCentered>
            {text}
          </AppText>
          <View style={layout.wrapRow}>
            <Button
              variant="outlined"
              label={t('common.cancel')}
              onPress={onCancel}
              style={layout.grow}
            />
            <Button
              variant="danger"
              label={confirmLabel}
              onPress={onConfirm}
              style={layout.grow}
            />
          </View>
        </ScrollPage>
      </View>
    </BaseModal>
  );
};

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '92%',
    maxWidth: 400,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.dialog,
  },
  disc: { alignSelf: 'center', padding: SPACING.lg, borderRadius: 32 },
});
