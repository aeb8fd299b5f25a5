import { createIapStub } from '../test/native/libraryStubs';
import { createStoreBilling } from './storeBilling';

const NOW = Date.UTC(2027, 0, 8);
const PRODUCTS = [
  { id: 'sku.lifetime', type: 'in-app', displayPrice: '29,99 €' },
  {
    id: 'sku.yearly',
    type: 'subs',
    displayPrice: '9,99 €',
    subscriptionOffers: [
      {
        id: 'promo',
        basePlanIdAndroid: 'base',
        offerTokenAndroid: 'promo-token',
      },
      {
        id: 'base',
        basePlanIdAndroid: 'base',
        offerTokenAndroid: 'base-token',
      },
    ],
  },
];
const LIFETIME = { productId: 'sku.lifetime', purchaseState: 'purchased' };
const YEARLY = { productId: 'sku.yearly', purchaseState: 'purchased' };
const LIFETIME_PURCHASE = { state: 'lifetime', expiresAt: null };

/** `requestPurchase` answers with `transaction`, or else with `errorCode`. */
const createBilling = ({ owned = [], transaction, errorCode } = {}) => {
  const iap = createIapStub();
  const billing = createStoreBilling({
    iap,
    productIds: { yearly: 'sku.yearly', lifetime: 'sku.lifetime' },
    device: { getTime: () => NOW, logError: jest.fn() },
  });
  const [emitTransaction] = iap.purchaseUpdatedListener.mock.lastCall;
  const [emitError] = iap.purchaseErrorListener.mock.lastCall;
  iap.getAvailablePurchases.mockResolvedValue(owned);
  iap.fetchProducts.mockImplementation(async ({ skus }) =>
    PRODUCTS.filter(({ id }) => skus.includes(id)),
  );
  iap.requestPurchase.mockImplementation(async () => {
    setImmediate(() =>
      transaction
        ? emitTransaction(transaction)
        : emitError({ code: errorCode }),
    );
  });
  const latePurchases = [];
  billing.onPurchase(purchase => latePurchases.push(purchase));
  const emitLateTransaction = async lateTransaction => {
    emitTransaction(lateTransaction);
    await new Promise(setImmediate);
  };
  return { billing, iap, emitLateTransaction, latePurchases };
};

describe('getProducts', () => {
  test("lists both plans with the store's prices", async () => {
    expect(await createBilling().billing.getProducts()).toEqual([
      { plan: 'yearly', price: '9,99 €' },
      { plan: 'lifetime', price: '29,99 €' },
    ]);
  });

  test('omits a product with no price', async () => {
    const { billing, iap } = createBilling();
    iap.fetchProducts.mockResolvedValue([{ ...PRODUCTS[0], displayPrice: '' }]);
    expect(await billing.getProducts()).toEqual([]);
  });
});

describe('buy', () => {
  test('returns a yearly plan with its renewal date', async () => {
    const transaction = { ...YEARLY, expirationDateIOS: Date.UTC(2028, 0, 8) };
    expect(await createBilling({ transaction }).billing.buy('yearly')).toEqual({
      status: 'purchased',
      purchase: { state: 'yearly', expiresAt: '2028-01-08T00:00:00.000Z' },
    });
  });

  test("requests the base plan's offer", async () => {
    const { billing, iap } = createBilling({ transaction: YEARLY });
    await billing.buy('yearly');
    const [{ request }] = iap.requestPurchase.mock.lastCall;
    expect(request.google.subscriptionOffers).toEqual([
      { sku: 'sku.yearly', offerToken: 'base-token' },
    ]);
  });

  test('finishes the transaction without consuming it', async () => {
    const { billing, iap } = createBilling({ transaction: LIFETIME });
    await billing.buy('lifetime');
    expect(iap.finishTransaction.mock.calls).toEqual([
      [{ purchase: LIFETIME, isConsumable: false }],
    ]);
  });

  test('unlocks a paid purchase whose acknowledgement fails', async () => {
    const { billing, iap } = createBilling({ transaction: LIFETIME });
    iap.finishTransaction.mockRejectedValue(new Error('network-error'));
    expect((await billing.buy('lifetime')).status).toBe('purchased');
  });

  test('leaves a pending payment unacknowledged', async () => {
    const transaction = { ...LIFETIME, purchaseState: 'pending' };
    const { billing, iap } = createBilling({ transaction });
    expect(await billing.buy('lifetime')).toEqual({ status: 'pending' });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'purchased'],
  ])('the error %s gives the status %s', async (errorCode, status) => {
    const { billing } = createBilling({ errorCode, owned: [LIFETIME] });
    expect((await billing.buy('lifetime')).status).toBe(status);
  });

  test('rejects on any other store error', async () => {
    const { billing } = createBilling({ errorCode: 'network-error' });
    await expect(billing.buy('yearly')).rejects.toThrow('network-error');
  });

  test.each([{ expirationDateIOS: NOW - 1 }, { revocationDateIOS: NOW - 1 }])(
    'rejects a replayed transaction with %p',
    async fields => {
      const { billing } = createBilling({
        transaction: { ...YEARLY, ...fields },
      });
      await expect(billing.buy('yearly')).rejects.toThrow('not active');
    },
  );

  test('names a product id that the store does not know', async () => {
    const { billing, iap } = createBilling();
    iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.buy('yearly')).rejects.toThrow('sku.yearly');
  });
});

describe('getEntitlement', () => {
  test('lifetime outranks yearly', async () => {
    const { billing } = createBilling({ owned: [YEARLY, LIFETIME] });
    expect(await billing.getEntitlement()).toEqual(LIFETIME_PURCHASE);
  });

  test('a pending payment is no entitlement', async () => {
    const owned = [{ ...LIFETIME, purchaseState: 'pending' }];
    expect(await createBilling({ owned }).billing.getEntitlement()).toBeNull();
  });

  test('a billing grace period extends the expiry', async () => {
    const renewalInfoIOS = { gracePeriodExpirationDate: Date.UTC(2027, 0, 20) };
    const owned = [{ ...YEARLY, expirationDateIOS: NOW - 1, renewalInfoIOS }];
    expect(await createBilling({ owned }).billing.getEntitlement()).toEqual({
      state: 'yearly',
      expiresAt: '2027-01-20T00:00:00.000Z',
    });
  });

  test('acknowledges a payment that completed with the app closed', async () => {
    const purchase = { ...LIFETIME, isAcknowledgedAndroid: false };
    const owned = [purchase, { ...YEARLY, isAcknowledgedAndroid: true }];
    const { billing, iap } = createBilling({ owned });
    await billing.getEntitlement();
    expect(iap.finishTransaction.mock.calls).toEqual([
      [{ purchase, isConsumable: false }],
    ]);
  });

  test('rejects while the store is unreachable, then recovers', async () => {
    const { billing, iap } = createBilling({ owned: [LIFETIME] });
    iap.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getEntitlement()).rejects.toThrow('initConnection');
    expect(await billing.getEntitlement()).toEqual(LIFETIME_PURCHASE);
  });
});

test('restore finds a purchase from another device', async () => {
  const { billing, iap } = createBilling();
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([LIFETIME]);
  });
  expect(await billing.restore()).toEqual(LIFETIME_PURCHASE);
});

describe('a transaction outside buy', () => {
  test('is finished and reported', async () => {
    const store = createBilling({ owned: [LIFETIME] });
    await store.emitLateTransaction(LIFETIME);
    expect(store.iap.finishTransaction).toHaveBeenCalledTimes(1);
    expect(store.latePurchases).toEqual([LIFETIME_PURCHASE]);
  });

  test('does not downgrade lifetime when a yearly plan renews', async () => {
    const store = createBilling({ owned: [YEARLY, LIFETIME] });
    await store.emitLateTransaction(YEARLY);
    expect(store.latePurchases).toEqual([LIFETIME_PURCHASE]);
  });

  test('unlocks nothing when it is a refund', async () => {
    const store = createBilling();
    await store.emitLateTransaction({ ...LIFETIME, revocationDateIOS: NOW });
    expect(store.latePurchases).toEqual([]);
  });
});
