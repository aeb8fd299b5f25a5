import { isActivePurchase } from '../domain/entitlement';
import { updateDeviceState } from '../store/slices/deviceSlice';
import { recordStoreAnswer } from '../store/slices/entitlementSlice';
import type { Plan, Purchase } from '../types/billing.types';
import type { ServiceContext } from './context.types';

const STORE_TIMEOUT_MS = 10_000;

const applyStoreTimeout = <Result>(request: Promise<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Store request exceeded ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const recordPurchase = (
  { store, getNow }: ServiceContext,
  answer: Purchase | null,
) => {
  store.dispatch(recordStoreAnswer({ answer, now: getNow() }));
};

export const verifyEntitlement = async (context: ServiceContext) => {
  const { billing, store, getNow } = context;
  const storeCheckedAt = getNow();
  try {
    recordPurchase(context, await applyStoreTimeout(billing.getEntitlement()));
  } finally {
    store.dispatch(updateDeviceState({ storeCheckedAt }));
  }
};

export const fetchProducts = async ({ billing }: ServiceContext) => {
  const products = await applyStoreTimeout(billing.getProducts());
  if (products.length === 0) {
    throw new Error('getProducts() returned no products');
  }
  return products;
};

export const buyPlan = async (context: ServiceContext, plan: Plan) => {
  const result = await context.billing.buy(plan);
  if (result.status === 'purchased') {
    recordPurchase(context, result.purchase);
  }
  return result.status;
};

export const restorePurchase = async (
  context: ServiceContext,
): Promise<'purchased' | 'nothingToRestore'> => {
  const purchase = await context.billing.restore();
  recordPurchase(context, purchase);
  return isActivePurchase(purchase) ? 'purchased' : 'nothingToRestore';
};
