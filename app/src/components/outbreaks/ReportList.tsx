import type { OutbreakPathogen, OutbreakReport } from '@tidemark/core';
import { useCallback, useState } from 'react';
import { RefreshControl, View, type ListRenderItem } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { useOutbreaks } from '../../hooks/useOutbreaks';
import { useRefresh } from '../../hooks/useRefresh';
import { layout } from '../../theme/layout';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { LoadStatus } from '../common/LoadStatus';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';
import { PathogenFilter } from './PathogenFilter';
import { ReportCard } from './ReportCard';

interface ReportListProps {
  onOpen(report: OutbreakReport): void;
}

export const ReportList = ({ onOpen }: ReportListProps) => {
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

  const renderReport: ListRenderItem<OutbreakReport> = useCallback(
    ({ item }) => <ReportCard report={item} onOpen={onOpen} />,
    [onOpen],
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
    <CardList
      testID="reports"
      data={reports}
      renderItem={renderReport}
      onEndReached={hasNextPage && !isNextPageError ? loadNextPage : undefined}
      // In screen heights. The default is 2 pixels, which shows an idle spinner.
      onEndReachedThreshold={2}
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
  );
};
