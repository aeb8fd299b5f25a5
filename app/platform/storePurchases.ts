import type {
  ProductOrSubscription,
  Purchase as Transaction,
  RequestPurchaseProps,
} from 'react-native-iap';
import type { Plan, Purchase } from '../src/types/billing.types';

export type ProductIds = Record<Plan, string>;

/** Only the App Store reports it. A billing grace period extends it. */
export const getExpiryTime = (transaction: Transaction): number | null => {
  if (!('expirationDateIOS' in transaction) || !transaction.expirationDateIOS) {
    return null;
  }
  return Math.max(
    transaction.expirationDateIOS,
    transaction.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
};

export const isRevoked = (transaction: Transaction): boolean =>
  'revocationDateIOS' in transaction && Boolean(transaction.revocationDateIOS);

export const needsAcknowledgement = (transaction: Transaction): boolean =>
  'isAcknowledgedAndroid' in transaction &&
  transaction.isAcknowledgedAndroid === false;

export const toPurchase = (plan: Plan, transaction: Transaction): Purchase => {
  const expiryTime = getExpiryTime(transaction);
  return {
    state: plan,
    expiresAt: expiryTime === null ? null : new Date(expiryTime).toISOString(),
  };
};

/** Lifetime outranks yearly. */
export const findBestPurchase = (
  transactions: Transaction[],
  productIds: ProductIds,
): Purchase | null => {
  for (const plan of ['lifetime', 'yearly'] as const) {
    const transaction = transactions.find(
      ({ productId }) => productId === productIds[plan],
    );
    if (transaction) {
      return toPurchase(plan, transaction);
    }
  }
  return null;
};

export const buildPurchaseRequest = (
  product: ProductOrSubscription,
): RequestPurchaseProps => {
  const sku = product.id;
  if (product.type === 'in-app') {
    return {
      type: 'in-app',
      request: { apple: { sku }, google: { skus: [sku] } },
    };
  }
  // Google Play needs an offer. The base plan's has the price that we display.
  const offerToken = product.subscriptionOffers?.find(
    offer => offer.id === offer.basePlanIdAndroid,
  )?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : null;
  return {
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  };
};
