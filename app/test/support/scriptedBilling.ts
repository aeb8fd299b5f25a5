import { createEmitter } from '../../src/runtime/emitter';

/** The store knows nothing of the trial, so both trial states answer "no purchase". */
const toPurchase = state =>
  state === 'trial' || state === 'trialExpired'
    ? null
    : { state, expiresAt: null };

export const createScriptedBilling = () => {
  const latePurchases = createEmitter();
  const sendAnswer = async answer => {
    if (billing.isUnreachable) {
      throw new Error('Store is unreachable');
    }
    return answer;
  };

  const billing = {
    /** The state that `getEntitlement` reports. */
    state: 'trial',
    /** A purchase from another device, which only `restore` finds. */
    restorableState: null,
    buyStatus: 'purchased',
    isUnreachable: false,
    completePendingPurchase: plan => latePurchases.emit(toPurchase(plan)),

    getProducts: () =>
      sendAnswer([
        { plan: 'yearly', price: '¤12' },
        { plan: 'lifetime', price: '¤34' },
      ]),
    buy: plan =>
      sendAnswer({ status: billing.buyStatus, purchase: toPurchase(plan) }),
    restore: () => {
      billing.state = billing.restorableState ?? billing.state;
      return billing.getEntitlement();
    },
    getEntitlement: () => sendAnswer(toPurchase(billing.state)),
    onPurchase: latePurchases.subscribe,
  };
  return billing;
};
