import { AppText } from '../../components/common/AppText';
import { CardList } from '../../components/common/CardList';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { RecapCard } from '../../components/risk/RecapCard';
import { useLocale } from '../../contexts/LocaleContext';
import { useActivePlace } from '../../hooks/usePlaces';
import { useRecaps } from '../../hooks/useRecaps';

export const RecapScreen = () => {
  const { t, formatName } = useLocale();
  const place = useActivePlace();
  const recaps = useRecaps(place.id);
  const subtitle = (
    <AppText color="textMuted">
      {t('recap.subtitle', { region: formatName(place.region.name) })}
    </AppText>
  );
  return (
    <ScreenLayout tab="Recap" title={t('recap.title')}>
      <CardList
        data={recaps}
        keyExtractor={recap => recap.weekStart}
        renderItem={({ item }) => (
          <RecapCard recap={item} isNew={!item.isRead} />
        )}
        ListHeaderComponent={recaps.length > 0 ? subtitle : null}
        ListEmptyComponent={
          <EmptyState
            icon="event-note"
            title={t('recap.emptyTitle')}
            text={t('recap.emptyText')}
          />
        }
      />
    </ScreenLayout>
  );
};
