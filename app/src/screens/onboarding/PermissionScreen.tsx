import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { PriceStatus } from '../../components/billing/PriceStatus';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconRow } from '../../components/common/IconRow';
import { HeroLayout } from '../../components/navigation/HeroLayout';
import { StepBackButton } from '../../components/navigation/StepButtons';
import { StepHeading } from '../../components/navigation/StepHeading';
import type { OnboardingValues } from '../../domain/formSchemas';
import { useLocale } from '../../contexts/LocaleContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import {
  useCompleteOnboarding,
  useIsTrialAvailable,
} from '../../hooks/useOnboarding';
import { useProducts } from '../../hooks/usePurchases';
import { layout } from '../../theme/layout';

const TrialTermsCard = () => {
  const { t } = useLocale();
  const { products } = useProducts();
  return (
    <Card title={t('onboarding.trialTitle')}>
      <AppText>{t('onboarding.trialText')}</AppText>
      <PriceStatus />
      {products?.map(({ plan, price }) => (
        <AppText key={plan} variant="bodyStrong">
          {t(`onboarding.${plan}Price`, { price })}
        </AppText>
      ))}
    </Card>
  );
};

export const PermissionScreen = () => {
  const { t } = useLocale();
  const { handleSubmit } = useFormContext<OnboardingValues>();
  const { requestPermission } = useNotificationPermission();
  const completeOnboarding = useCompleteOnboarding();
  const isTrialAvailable = useIsTrialAvailable();

  const handleFinish = handleSubmit(({ region, profile }) =>
    completeOnboarding(region, profile),
  );
  const handleAllow = async () => {
    await requestPermission();
    await handleFinish();
  };

  return (
    <HeroLayout>
      <StepHeading step={5} title={t('onboarding.alertsTitle')} />
      <IconRow
        icon="notifications-active"
        text={t('onboarding.alertsChange')}
      />
      <IconRow icon="event-note" text={t('onboarding.alertsRecap')} />
      <IconRow icon="bedtime" text={t('onboarding.alertsQuiet')} />
      {isTrialAvailable && <TrialTermsCard />}
      <View style={layout.grow} />
      <Button label={t('onboarding.allowAlerts')} onPress={handleAllow} />
      <View style={layout.wrapRow}>
        <StepBackButton />
        <Button
          variant="outlined"
          label={t('onboarding.skipAlerts')}
          onPress={handleFinish}
          style={layout.grow}
        />
      </View>
    </HeroLayout>
  );
};
