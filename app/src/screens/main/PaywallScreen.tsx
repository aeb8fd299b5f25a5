import { View } from 'react-native';
import { LegalLinks } from '../../components/billing/LegalLinks';
import { PurchaseOptions } from '../../components/billing/PurchaseOptions';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { LoadStatus } from '../../components/common/LoadStatus';
import { Notice } from '../../components/common/Notice';
import { TextButton } from '../../components/common/TextButton';
import { HeroLayout } from '../../components/navigation/HeroLayout';
import { useRuntime } from '../../contexts/RuntimeContext';
import { listAvailablePlans } from '../../domain/entitlement';
import { useLocale } from '../../contexts/LocaleContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useEntitlement, useIsAwaitingStore } from '../../hooks/useEntitlement';
import { useRefresh } from '../../hooks/useRefresh';
import { layout } from '../../theme/layout';

const BENEFITS = ['levels', 'alerts', 'widget'] as const;

const VerificationRequest = () => {
  const { t } = useLocale();
  const { refreshing, onRefresh } = useRefresh(useRuntime().sync);
  return (
    <>
      <AppText>{t('billing.verifyText')}</AppText>
      <Button
        label={t('common.retry')}
        isBusy={refreshing}
        onPress={onRefresh}
      />
    </>
  );
};

const BenefitList = () => {
  const { t } = useLocale();
  return (
    <View style={layout.stack}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={layout.row}>
          <Icon name="check-circle" color="success" />
          <AppText>{t(`billing.benefit.${benefit}`)}</AppText>
        </View>
      ))}
    </View>
  );
};

export const PaywallScreen = () => {
  const { t } = useLocale();
  const { state, needsVerification } = useEntitlement();
  const isAwaitingStore = useIsAwaitingStore();
  const openTab = useOpenTab();
  if (isAwaitingStore) {
    return <LoadStatus />;
  }
  const salesTitle = t(
    state === 'lapsed' ? 'billing.lapsedTitle' : 'billing.trialEndedTitle',
  );
  return (
    <HeroLayout
      hero={{
        title: needsVerification ? t('billing.verifyTitle') : salesTitle,
        subtitle: t('billing.promise'),
      }}
    >
      {needsVerification ? <VerificationRequest /> : <BenefitList />}
      <PurchaseOptions
        plans={needsVerification ? [] : listAvailablePlans(state)}
      />
      <Notice icon="notifications-paused" text={t('billing.alertsPaused')} />
      <LegalLinks>
        <TextButton
          label={t('settings.title')}
          onPress={() => openTab('Settings')}
        />
      </LegalLinks>
    </HeroLayout>
  );
};
