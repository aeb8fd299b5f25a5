import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  onRetry?(): void;
}

export const EmptyState = ({ icon, title, text, onRetry }: EmptyStateProps) => {
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <Icon name={icon} size={72} color="controlBorder" />
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {text}
      </AppText>
      {onRetry && (
        <Button
          label={t('common.retry')}
          onPress={onRetry}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  button: { alignSelf: 'stretch', marginTop: SPACING.md },
});
