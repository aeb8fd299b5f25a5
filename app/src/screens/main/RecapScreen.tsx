import { FlatList } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { RecapCard } from '../../components/risk/RecapCard';
import { useLocale } from '../../contexts/LocaleContext';
import { useActivePlace } from '../../hooks/usePlaces';
import { useRecaps } from '../../hooks/useRecaps';
import { layout } from '../../theme/layout';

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
      <FlatList
        tabIndex={0}
        data={recaps}
        keyExtractor={recap => recap.weekStart}
        contentContainerStyle={layout.page}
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
