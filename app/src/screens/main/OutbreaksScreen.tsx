import type { OutbreakPathogen, OutbreakReport } from '@tidemark/core';
import { useCallback, useState } from 'react';
import { RefreshControl, View, type ListRenderItem } from 'react-native';
import { CardList } from '../../components/common/CardList';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadStatus } from '../../components/common/LoadStatus';
import { Notice } from '../../components/common/Notice';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { PathogenFilter } from '../../components/outbreaks/PathogenFilter';
import { ReportCard } from '../../components/outbreaks/ReportCard';
import { useLocale } from '../../contexts/LocaleContext';
import { useOutbreaks } from '../../hooks/useOutbreaks';
import { useRefresh } from '../../hooks/useRefresh';
import { layout } from '../../theme/layout';
import type { MainScreenProps } from '../../types/navigation.types';

export const OutbreaksScreen = ({
  navigation,
}: MainScreenProps<'Outbreaks'>) => {
  const { t } = useLocale();
  const [pathogen, setPathogen] = useState<OutbreakPathogen | null>(null);
  const {
    reports,
    isError,
    offlineSavedAt,
    hasNextPage,
    isNextPageError,
    loadNextPage,
    refresh,
  } = useOutbreaks(pathogen);
  const refreshProps = useRefresh(refresh);

  const handleOpen = useCallback(
    (report: OutbreakReport) => navigation.navigate('Report', { report }),
    [navigation],
  );
  const renderReport: ListRenderItem<OutbreakReport> = useCallback(
    ({ item }) => <ReportCard report={item} onOpen={handleOpen} />,
    [handleOpen],
  );
  const nextPageStatus = isNextPageError ? (
    <Notice
      icon="cloud-off"
      text={t('outbreaks.moreFailed')}
      action={{ label: t('common.retry'), onPress: loadNextPage }}
    />
  ) : (
    <LoadStatus />
  );

  return (
    <ScreenLayout tab="Outbreaks" title={t('outbreaks.title')}>
      <CardList
        testID="reports"
        data={reports}
        renderItem={renderReport}
        onEndReached={
          hasNextPage && !isNextPageError ? loadNextPage : undefined
        }
        refreshControl={<RefreshControl {...refreshProps} />}
        ListHeaderComponent={
          <View style={layout.stack}>
            <PathogenFilter value={pathogen} onChange={setPathogen} />
            <OfflineNotice savedAt={offlineSavedAt} />
          </View>
        }
        ListEmptyComponent={
          reports ? (
            <EmptyState
              icon="public"
              title={t('outbreaks.emptyTitle')}
              text={t('outbreaks.emptyText')}
            />
          ) : (
            <LoadStatus isError={isError} onRetry={refresh} />
          )
        }
        ListFooterComponent={hasNextPage ? nextPageStatus : null}
      />
    </ScreenLayout>
  );
};
