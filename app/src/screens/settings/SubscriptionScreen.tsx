import { Platform } from 'react-native';
import { LegalLinks } from '../../components/billing/LegalLinks';
import { PurchaseOptions } from '../../components/billing/PurchaseOptions';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ExternalLink } from '../../components/common/ExternalLink';
import { ScreenLayout } from '../../components/navigation/ScreenLayout';
import { ScrollPage } from '../../components/navigation/ScrollPage';
import { listAvailablePlans } from '../../domain/entitlement';
import { useLocale } from '../../contexts/LocaleContext';
import { useEntitlement } from '../../hooks/useEntitlement';

const MANAGE_SUBSCRIPTION_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export const SubscriptionScreen = () => {
  const { t, formatFullDate } = useLocale();
  const { state, trialDaysLeft, expiresAt, needsVerification } =
    useEntitlement();
  const ownerText = t(
    needsVerification ? 'billing.verifyText' : 'billing.thanks',
  );
  return (
    <ScreenLayout title={t('billing.title')}>
      <ScrollPage>
        <Card title={t(`billing.state.${state}`, { count: trialDaysLeft })}>
          <AppText color="textMuted">
            {state === 'yearly' || state === 'lifetime'
              ? ownerText
              : t('billing.promise')}
          </AppText>
          {state === 'yearly' && (
            <>
              {expiresAt && (
                <AppText>
                  {t('billing.renewsOn', {
                    date: formatFullDate(Date.parse(expiresAt)),
                  })}
                </AppText>
              )}
              <AppText variant="secondary" color="textMuted">
                {t('billing.upgradeNote')}
              </AppText>
              <ExternalLink
                label={t('billing.manage')}
                url={MANAGE_SUBSCRIPTION_URL}
              />
            </>
          )}
        </Card>
        <PurchaseOptions plans={listAvailablePlans(state)} />
        <LegalLinks />
      </ScrollPage>
    </ScreenLayout>
  );
};
