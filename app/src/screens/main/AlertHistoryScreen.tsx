import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { usePalette } from '../../contexts/PaletteContext';
import type { SentAlert } from '../../domain/alertHistory';
import { useAlertHistory } from '../../hooks/useAlertHistory';
import { useLocale } from '../../contexts/LocaleContext';
import { usePlaces } from '../../hooks/usePlaces';
import { formatAlert } from '../../text/alertText';
import type { MainScreenProps } from '../../types/navigation.types';

const SentAlertCard = ({
  alert,
  onPress,
}: {
  alert: SentAlert;
  onPress(): void;
}) => {
  const locale = useLocale();
  const palette = usePalette();
  const { title, body } = formatAlert(alert, locale);
  return (
    <Card
      stripeColor={palette.levels[alert.changes[0]?.level ?? 'noData'].mark}
      onPress={onPress}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText>{body}</AppText>
      <AppText variant="secondary" color="textMuted">{`${locale.formatFullDate(
        alert.sentAt,
      )} · ${locale.formatTime(alert.sentAt)}`}</AppText>
    </Card>
  );
};

export const AlertHistoryScreen = ({
  navigation,
}: MainScreenProps<'AlertHistory'>) => {
  const { t } = useLocale();
  const history = useAlertHistory();
  const { setActivePlace } = usePlaces();

  const handleOpen = ({ pathogen, changes: [change] }: SentAlert) => {
    if (change) {
      setActivePlace(change.placeId);
    }
    navigation.navigate('PathogenDetail', { pathogen });
  };

  return (
    <ScreenLayout title={t('alerts.title')}>
      <CardList
        data={history}
        keyExtractor={({ pathogen, sentAt }) => `${pathogen}.${sentAt}`}
        renderItem={({ item }) => (
          <SentAlertCard alert={item} onPress={() => handleOpen(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="notifications-none"
            title={t('alerts.emptyTitle')}
            text={t('alerts.emptyText')}
          />
        }
      />
    </ScreenLayout>
  );
};
