import { QueryClientProvider } from '@tanstack/react-query';
import { lazy } from 'react';
import { useColorScheme, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Deferred } from './components/common/Deferred';
import { EmptyState } from './components/common/EmptyState';
import { ScrollPage } from './components/navigation/ScrollPage';
import { ForegroundSync } from './components/system/ForegroundSync';
import { LocaleProvider, useLocale } from './contexts/LocaleContext';
import { PaletteContext } from './contexts/PaletteContext';
import { RuntimeContext, useRuntime } from './contexts/RuntimeContext';
import { usePreferences } from './hooks/usePreferences';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime/createRuntime';
import { layout } from './theme/layout';
import { DARK_PALETTE, LIGHT_PALETTE } from './theme/palettes';

interface AppProps {
  runtime: Runtime;
  initialMetrics?: Metrics | null;
}

const ToastHost = lazy(async () => ({
  default: (await import('./components/common/ToastHost')).ToastHost,
}));

const LoadFailure = ({ onRetry }: { onRetry(): void }) => {
  const { t } = useLocale();
  return (
    <ScrollPage>
      <EmptyState
        icon="error-outline"
        title={t('status.loadFailedTitle')}
        text={t('status.loadFailedText')}
        onRetry={onRetry}
      />
    </ScrollPage>
  );
};

const ThemedRoot = () => {
  const { i18n } = useRuntime();
  const { status, retry } = useStartup();
  const { theme } = usePreferences();
  const systemScheme = useColorScheme();
  const palette =
    (theme === 'system' ? systemScheme : theme) === 'dark'
      ? DARK_PALETTE
      : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <View style={[layout.fill, { backgroundColor: palette.page }]}>
        {status === 'ready' && (
          <LocaleProvider i18n={i18n}>
            <RootNavigator />
            <Deferred>
              <ForegroundSync />
              <ToastHost />
            </Deferred>
          </LocaleProvider>
        )}
        {status === 'failed' && (
          <LocaleProvider i18n={i18n}>
            <LoadFailure onRetry={retry} />
          </LocaleProvider>
        )}
      </View>
    </PaletteContext>
  );
};

export const App = ({
  runtime,
  initialMetrics = initialWindowMetrics,
}: AppProps) => (
  <RuntimeContext value={runtime}>
    <Provider store={runtime.store}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <ThemedRoot />
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  </RuntimeContext>
);
