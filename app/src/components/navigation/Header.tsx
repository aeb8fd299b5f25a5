import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import {
  CAPPED_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
} from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

export interface HeaderProps {
  title: string;
  titleAction?: { hint: string; onPress(): void };
  hasBackButton?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const Header = ({
  title,
  titleAction,
  hasBackButton,
  leading,
  trailing,
}: HeaderProps) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasButtons = hasBackButton || Boolean(trailing);
  const heading = (
    <AppText
      role="heading"
      variant="headline"
      isCentered
      maxFontSizeMultiplier={CAPPED_FONT_SCALE}
    >
      {title}
    </AppText>
  );
  return (
    <View
      role="banner"
      style={[
        styles.header,
        {
          paddingTop: insets.top + SPACING.xs,
          backgroundColor: palette.surface,
          borderColor: palette.border,
        },
      ]}
    >
      <View style={hasButtons && styles.side}>
        {hasBackButton ? (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        ) : (
          leading
        )}
      </View>
      <View style={styles.title}>
        {titleAction ? (
          <Touchable
            accessibilityHint={titleAction.hint}
            onPress={titleAction.onPress}
            style={layout.tightRow}
          >
            {heading}
            <Icon name="expand-more" />
          </Touchable>
        ) : (
          heading
        )}
      </View>
      <View style={hasButtons && styles.side}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
  },
  side: { width: MIN_TARGET_SIZE },
  title: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
