// Stand-ins for the libraries that need a phone, written from their types.

export const createNotifeeStub = () => ({
  AndroidImportance: { LOW: 2, DEFAULT: 3, HIGH: 4 },
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(async channel => channel.id),
    displayNotification: jest.fn(async notification => notification.id),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    isChannelBlocked: jest.fn(async () => false),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  },
});

export const createLinkingStub = () => ({
  addEventListener: jest.fn(),
  getInitialURL: jest.fn(async () => null),
  openSettings: jest.fn(),
});

export const createBackgroundFetchStub = () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
});

export const createIapStub = () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    UserCancelled: 'user-cancelled',
  },
  fetchProducts: jest.fn(async () => []),
  finishTransaction: jest.fn(async () => {}),
  getAvailablePurchases: jest.fn(async () => []),
  initConnection: jest.fn(async () => true),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(async () => []),
  restorePurchases: jest.fn(async () => {}),
});
