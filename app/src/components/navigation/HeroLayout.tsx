import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../contexts/PaletteContext';
import { layout } from '../../theme/layout';
import { CAPPED_FONT_SCALE, RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { Footer } from './Footer';
import { ScrollPage } from './ScrollPage';

interface HeroLayoutProps extends PropsWithChildren {
  /** Without it the hero shrinks to a strip, which leaves room for a form. */
  hero?: { title: string; subtitle: string };
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  isList?: boolean;
}

export const HeroLayout = ({
  hero,
  footer,
  isList = false,
  children,
}: HeroLayoutProps) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const heroView = (
    <View style={{ backgroundColor: palette.hero }}>
      {hero && (
        <View role="banner" style={styles.hero}>
          <Logo size={72} />
          <AppText
            role="heading"
            variant="title"
            color="onHero"
            isCentered
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
          >
            {hero.title}
          </AppText>
          <AppText
            color="onHeroMuted"
            isCentered
            maxFontSizeMultiplier={CAPPED_FONT_SCALE}
          >
            {hero.subtitle}
          </AppText>
        </View>
      )}
      <View style={[styles.sheetTop, { backgroundColor: palette.surface }]} />
    </View>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: palette.surface }]}
    >
      {/* The last StatusBar mounted wins, and the paywall can mount under Settings. */}
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={{ height: insets.top, backgroundColor: palette.hero }} />
      {isList ? (
        <View style={layout.fill}>
          {heroView}
          {children}
        </View>
      ) : (
        <ScrollPage contentContainerStyle={layout.grow}>
          {heroView}
          <View style={layout.page}>{children}</View>
        </ScrollPage>
      )}
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xxl,
  },
  sheetTop: {
    height: RADIUS.sheet,
    marginTop: SPACING.md,
    marginBottom: -SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
