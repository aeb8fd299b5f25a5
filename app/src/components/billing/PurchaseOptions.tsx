import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { useProducts, usePurchases } from '../../hooks/usePurchases';
import { layout } from '../../theme/layout';
import type { Plan } from '../../types/billing.types';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OptionRow } from '../forms/OptionRow';
import { PriceStatus } from './PriceStatus';

/** The `plans` on offer, and Restore. */
export const PurchaseOptions = ({ plans }: { plans: Plan[] }) => {
  const { t } = useLocale();
  const { products } = useProducts();
  const { buy, restore, isBuying, isRestoring, outcome } = usePurchases();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const offers = plans.flatMap(
    plan => products?.find(product => product.plan === plan) ?? [],
  );
  const selectedOffer =
    offers.find(({ plan }) => plan === chosenPlan) ?? offers[0];

  return (
    <>
      {plans.length > 0 && <PriceStatus />}
      {offers.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('billing.choosePlan')}
          style={layout.stack}
        >
          {offers.map(({ plan, price }) => (
            <OptionRow
              key={plan}
              role="radio"
              label={t(`billing.plan.${plan}`)}
              value={price}
              isSelected={plan === selectedOffer?.plan}
              onPress={() => setChosenPlan(plan)}
            >
              <AppText variant="secondary" color="textMuted">
                {t(`billing.planNote.${plan}`)}
              </AppText>
            </OptionRow>
          ))}
        </View>
      )}
      {outcome && (
        <Notice
          isAnnounced
          icon="info-outline"
          tone={outcome === 'failed' ? 'warning' : 'info'}
          text={t(`billing.outcome.${outcome}`)}
        />
      )}
      {selectedOffer && (
        <Button
          label={t('billing.continue')}
          isBusy={isBuying}
          isDisabled={isRestoring}
          onPress={() => buy(selectedOffer.plan)}
        />
      )}
      <Button
        variant="outlined"
        label={t('billing.restore')}
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={restore}
      />
      {plans.includes('yearly') && (
        <AppText variant="caption" color="textMuted">
          {t('billing.renewalTerms')}
        </AppText>
      )}
    </>
  );
};
