import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useHasSaveError } from '../../hooks/useHasSaveError';
import { useLocale } from '../../contexts/LocaleContext';
import { layout } from '../../theme/layout';
import type { TabName } from '../../types/navigation.types';
import { Notice } from '../common/Notice';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { TabBar } from './TabBar';

interface ScreenLayoutProps extends PropsWithChildren<HeaderProps> {
  /** A tab's screen has the tab bar; any other has a back button. */
  tab?: TabName;
  footer?: ReactNode;
}

export const ScreenLayout = ({
  tab,
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps) => {
  const { t } = useLocale();
  const palette = usePalette();
  const hasSaveError = useHasSaveError();
  // The tap that opens a screen renders only its bars. Launch renders all of Home.
  const isContentMounted = useDeferredValue(true, tab === 'Home');
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: palette.page }]}
    >
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <Header hasBackButton={!tab} {...headerProps} />
      {hasSaveError && (
        <Notice
          icon="error-outline"
          tone="warning"
          text={t('status.saveFailed')}
        />
      )}
      <View style={layout.fill}>{isContentMounted && children}</View>
      {tab ? <TabBar currentTab={tab} /> : <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
};
