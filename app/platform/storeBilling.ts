import type * as IapModule from 'react-native-iap';
import type { Purchase as Transaction } from 'react-native-iap';
import { createEmitter } from '../src/runtime/emitter';
import type {
  Billing,
  Plan,
  Purchase,
  PurchaseResult,
} from '../src/types/billing.types';
import type { Device } from '../src/types/device.types';
import {
  buildPurchaseRequest,
  findBestPurchase,
  getExpiryTime,
  isRevoked,
  needsAcknowledgement,
  toPurchase,
} from './storePurchases';
import type { ProductIds } from './storePurchases';

interface StoreBillingDependencies {
  iap: typeof IapModule;
  productIds: ProductIds;
  device: Pick<Device, 'getTime' | 'logError'>;
}

type StoreOutcome =
  | { transaction: Transaction }
  | { error: { code?: string; message: string } };

interface PurchaseRequest {
  productId: string;
  resolve(outcome: StoreOutcome): void;
}

const PLANS: Plan[] = ['yearly', 'lifetime'];

export const createStoreBilling = ({
  iap,
  productIds,
  device,
}: StoreBillingDependencies): Billing => {
  const latePurchases = createEmitter<Purchase>();
  let openRequest: PurchaseRequest | null = null;

  /** Precedes every request, because Google Play drops idle connections. */
  const connectStore = async (): Promise<void> => {
    if (!(await iap.initConnection())) {
      throw new Error('initConnection returned false');
    }
  };

  const fetchProducts = async (skus: string[]) => {
    await connectStore();
    const products: IapModule.ProductOrSubscription[] =
      (await iap.fetchProducts({ skus, type: 'all' })) ?? [];
    // Google Play lists a product that it cannot sell with an empty price.
    return products.filter(({ displayPrice }) => displayPrice !== '');
  };

  /** The user has paid, so a failure is logged; the store lists it again. */
  const finishTransaction = (transaction: Transaction): Promise<void> =>
    iap
      .finishTransaction({ purchase: transaction, isConsumable: false })
      .catch(error => device.logError('Finishing a transaction', error));

  const getEntitlement = async (): Promise<Purchase | null> => {
    await connectStore();
    const transactions = await iap.getAvailablePurchases({
      onlyIncludeActiveItemsIOS: true,
    });
    const paidTransactions = transactions.filter(
      ({ purchaseState }) => purchaseState === 'purchased',
    );
    // Google Play refunds a purchase that is not acknowledged in three days.
    await Promise.all(
      paidTransactions.filter(needsAcknowledgement).map(finishTransaction),
    );
    return findBestPurchase(paidTransactions, productIds);
  };

  /** A renewal, a refund or an approval: the store says what is owned now. */
  const handleLateTransaction = async (transaction: Transaction) => {
    await finishTransaction(transaction);
    const purchase = await getEntitlement();
    if (purchase) {
      latePurchases.emit(purchase);
    }
  };

  /** `requestPurchase` reports its outcome only through the listeners. */
  const requestOutcome = (product: IapModule.ProductOrSubscription) =>
    new Promise<StoreOutcome>((resolve, reject) => {
      openRequest = { productId: product.id, resolve };
      iap.requestPurchase(buildPurchaseRequest(product)).catch(reject);
    }).finally(() => {
      openRequest = null;
    });

  const resolveOwnedPurchase = async (): Promise<PurchaseResult> => {
    const purchase = await getEntitlement();
    if (!purchase) {
      throw new Error('The store answered with a purchase that is not active');
    }
    return { status: 'purchased', purchase };
  };

  const resolveTransaction = async (
    plan: Plan,
    transaction: Transaction,
  ): Promise<PurchaseResult> => {
    if (transaction.purchaseState !== 'purchased') {
      return { status: 'pending' };
    }
    await finishTransaction(transaction);
    const expiryTime = getExpiryTime(transaction) ?? Infinity;
    // StoreKit can answer with an old, unfinished transaction.
    if (isRevoked(transaction) || expiryTime <= device.getTime()) {
      return resolveOwnedPurchase();
    }
    return { status: 'purchased', purchase: toPurchase(plan, transaction) };
  };

  const buy = async (plan: Plan): Promise<PurchaseResult> => {
    const [product] = await fetchProducts([productIds[plan]]);
    if (!product) {
      throw new Error(`The store has no product with id ${productIds[plan]}`);
    }
    const outcome = await requestOutcome(product);
    if ('transaction' in outcome) {
      return resolveTransaction(plan, outcome.transaction);
    }
    switch (outcome.error.code) {
      case iap.ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case iap.ErrorCode.DeferredPayment:
      case iap.ErrorCode.Pending:
        return { status: 'pending' };
      case iap.ErrorCode.AlreadyOwned:
        return resolveOwnedPurchase();
      default:
        throw new Error(
          `Purchase failed with ${outcome.error.code}: ${outcome.error.message}`,
        );
    }
  };

  const handleTransaction = (transaction: Transaction): void => {
    if (transaction.productId === openRequest?.productId) {
      openRequest.resolve({ transaction });
      openRequest = null;
    } else if (transaction.purchaseState === 'purchased') {
      handleLateTransaction(transaction).catch(error =>
        device.logError('Handling a late transaction', error),
      );
    }
  };

  // Buying an owned product replays its transaction, and nothing else answers.
  iap.purchaseUpdatedListener(handleTransaction, {
    dedupeTransactionIOS: false,
  });
  iap.purchaseErrorListener(error => openRequest?.resolve({ error }));

  return {
    getProducts: async () => {
      const products = await fetchProducts(Object.values(productIds));
      return PLANS.flatMap(plan => {
        const product = products.find(({ id }) => id === productIds[plan]);
        return product ? [{ plan, price: product.displayPrice }] : [];
      });
    },
    buy,
    restore: async () => {
      await connectStore();
      await iap.restorePurchases();
      return getEntitlement();
    },
    getEntitlement,
    onPurchase: latePurchases.subscribe,
  };
};
