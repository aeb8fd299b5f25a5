import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { TAB_FONT_SCALE, SPACING } from '../../theme/metrics';
import type { TabName } from '../../types/navigation.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TABS = [
  { name: 'Home', icon: 'home', labelKey: 'tab.home' },
  { name: 'Recap', icon: 'event-note', labelKey: 'tab.recap' },
  { name: 'Outbreaks', icon: 'public', labelKey: 'tab.outbreaks' },
  { name: 'Settings', icon: 'settings', labelKey: 'tab.settings' },
] as const;

/** iOS has no trait for `tab`, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = memo(({ currentTab }: { currentTab: TabName }) => {
  const { t } = useLocale();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const openTab = useOpenTab();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: palette.surface,
          borderColor: palette.border,
        },
      ]}
    >
      {TABS.map(({ name, icon, labelKey }) => {
        const isCurrent = name === currentTab;
        const color = isCurrent ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isCurrent}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={isCurrent ? undefined : () => openTab(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={TAB_FONT_SCALE}
            >
              {t(labelKey)}
            </AppText>
            <View
              style={[
                styles.underline,
                isCurrent && { backgroundColor: palette.primary },
              ]}
            />
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  underline: { width: 40, height: 3, borderRadius: 2 },
});
