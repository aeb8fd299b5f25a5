import { useLocale } from '../../contexts/LocaleContext';
import { Notice } from '../common/Notice';
import { OfflineNotice } from '../common/OfflineNotice';

interface FreshnessNoticesProps {
  offlineSavedAt: number | null;
  staleSince: number | null;
}

export const FreshnessNotices = ({
  offlineSavedAt,
  staleSince,
}: FreshnessNoticesProps) => {
  const { t, formatDay } = useLocale();
  return (
    <>
      <OfflineNotice savedAt={offlineSavedAt} />
      {staleSince !== null && (
        <Notice
          icon="history"
          tone="warning"
          text={t('status.stale', { date: formatDay(staleSince) })}
        />
      )}
    </>
  );
};
