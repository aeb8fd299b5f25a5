import { useLocale } from '../../contexts/LocaleContext';
import { useProducts } from '../../hooks/usePurchases';
import { LoadStatus } from '../common/LoadStatus';
import { Notice } from '../common/Notice';

/** Shown until the store's prices have loaded. */
export const PriceStatus = () => {
  const { t } = useLocale();
  const { products, isError, retry } = useProducts();
  if (products) {
    return null;
  }
  return isError ? (
    <Notice
      icon="cloud-off"
      text={t('billing.pricesUnavailable')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  ) : (
    <LoadStatus />
  );
};
