import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadStatus } from '../../components/common/LoadStatus';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocale } from '../../contexts/LocaleContext';
import type { MainScreenProps } from '../../types/navigation.types';

export const SourcePageScreen = ({ route }: MainScreenProps<'SourcePage'>) => {
  const { t } = useLocale();
  const { WebPage } = useRuntime().device;
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  const handleRetry = () => {
    setIsLoading(true);
    setHasFailed(false);
  };

  return (
    <ScreenLayout title={route.params.title}>
      {hasFailed ? (
        <ScrollPage>
          <EmptyState
            icon="cloud-off"
            title={t('outbreaks.pageFailedTitle')}
            text={t('outbreaks.pageFailedText')}
            onRetry={handleRetry}
          />
        </ScrollPage>
      ) : (
        <WebPage
          url={route.params.url}
          onLoadEnd={() => setIsLoading(false)}
          onError={() => setHasFailed(true)}
        />
      )}
      {isLoading && !hasFailed && (
        <View style={[StyleSheet.absoluteFill, styles.spinner]}>
          <LoadStatus />
        </View>
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  spinner: { pointerEvents: 'none' },
});
