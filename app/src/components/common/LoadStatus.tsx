import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import { useLocale } from '../../contexts/LocaleContext';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from './EmptyState';

interface LoadStatusProps {
  isError?: boolean;
  onRetry?(): void;
}

/** Shown instead of content that is not on the phone yet. */
export const LoadStatus = ({ isError = false, onRetry }: LoadStatusProps) => {
  const { t } = useLocale();
  const palette = usePalette();
  return isError ? (
    <EmptyState
      icon="cloud-off"
      title={t('status.connectTitle')}
      text={t('status.connectText')}
      onRetry={onRetry}
    />
  ) : (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      size="large"
      color={palette.primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.lg },
});
