import { useLocale } from '../../contexts/LocaleContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Notice } from './Notice';

export const PermissionNotice = () => {
  const { t } = useLocale();
  const { permission, requestPermission, openSettings } =
    useNotificationPermission();
  if (permission === null || permission === 'granted') {
    return null;
  }
  return permission === 'denied' ? (
    <Notice
      icon="notifications-off"
      text={t('home.alertsDenied')}
      action={{ label: t('home.openSettings'), onPress: openSettings }}
    />
  ) : (
    <Notice
      icon="notifications-off"
      text={t('home.alertsNotAsked')}
      action={{ label: t('home.turnOnAlerts'), onPress: requestPermission }}
    />
  );
};
