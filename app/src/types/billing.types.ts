import type { Unsubscribe } from './device.types';

export type Plan = 'yearly' | 'lifetime';

interface Product {
  plan: Plan;
  /** Formatted by the store in the buyer's currency. */
  price: string;
}

export interface Purchase {
  state: Plan | 'lapsed';
  /** ISO timestamp of a yearly plan's renewal or end, if the store gives one. */
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' | 'cancelled' };

/** Every request rejects when the store is unreachable or reports an error. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  buy(plan: Plan): Promise<PurchaseResult>;
  /** Like `getEntitlement`, but may ask the user to sign in to the store. */
  restore(): Promise<Purchase | null>;
  /** The account's best purchase, or null when the store lists none. */
  getEntitlement(): Promise<Purchase | null>;
  /** Reports a purchase that completes outside `buy`, such as a pending one. */
  onPurchase(listener: (purchase: Purchase) => void): Unsubscribe;
}
