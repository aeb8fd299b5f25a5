import { createEmitter } from '../src/runtime/emitter';
import type { Billing, Plan, Purchase } from '../src/types/billing.types';
import type { KeyValueStorage } from '../src/types/device.types';

export const STORE_BEHAVIOURS = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'unreachable',
] as const;
export type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

const ACCOUNT_KEY = 'dev.storeAccount';

export interface PretendStore extends Billing {
  /** Changes the account without telling the app, as another device would. */
  setPurchase(purchase: Purchase | null): Promise<void>;
  approvePendingPurchase(): Promise<void>;
}

export const createPretendStore = (
  storage: KeyValueStorage,
  getBehaviour: () => StoreBehaviour = () => 'purchased',
): PretendStore => {
  const latePurchases = createEmitter<Purchase>();
  let pendingPlan: Plan | null = null;

  const assertReachable = () => {
    if (getBehaviour() === 'unreachable') {
      throw new Error('Pretend store is unreachable');
    }
  };
  const setPurchase = (purchase: Purchase | null) =>
    storage.setItem(ACCOUNT_KEY, JSON.stringify(purchase));
  const readPurchase = async (): Promise<Purchase | null> => {
    assertReachable();
    return JSON.parse((await storage.getItem(ACCOUNT_KEY)) ?? 'null');
  };
  const completePurchase = async (plan: Plan) => {
    const purchase = { state: plan, expiresAt: null };
    await setPurchase(purchase);
    return purchase;
  };

  return {
    getProducts: async () => {
      assertReachable();
      return [
        { plan: 'yearly', price: '€9.99' },
        { plan: 'lifetime', price: '€29.99' },
      ];
    },
    buy: async plan => {
      const status = getBehaviour();
      if (status === 'failed' || status === 'unreachable') {
        throw new Error(`Pretend store behaviour is "${status}"`);
      }
      pendingPlan = status === 'pending' ? plan : null;
      return status === 'purchased'
        ? { status, purchase: await completePurchase(plan) }
        : { status };
    },
    restore: readPurchase,
    getEntitlement: readPurchase,
    onPurchase: latePurchases.subscribe,
    setPurchase,
    approvePendingPurchase: async () => {
      if (pendingPlan) {
        latePurchases.emit(await completePurchase(pendingPlan));
        pendingPlan = null;
      }
    },
  };
};
