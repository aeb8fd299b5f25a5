import { useLocale } from '../../contexts/LocaleContext';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  /** When the data on screen was fetched; null while the feed answers. */
  savedAt: number | null;
}

export const OfflineNotice = ({ savedAt }: OfflineNoticeProps) => {
  const { t, formatDay, formatTime } = useLocale();
  if (savedAt === null) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off"
      text={t('status.offline', {
        date: formatDay(savedAt),
        time: formatTime(savedAt),
      })}
    />
  );
};
