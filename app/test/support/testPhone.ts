import { DAY_MS } from '@tidemark/core';
import { createRuntime } from '../../src/runtime/createRuntime';
import { createEmitter } from '../../src/runtime/emitter';
import { selectServices } from '../../src/runtime/selectServices';
import { completeOnboarding } from '../../src/store/actions';
import { addPlace } from '../../src/store/slices/placesSlice';
import { createFixedFeed } from './fixedFeed';
import { buildPlaceDraft } from './places';
import { createRecordingPush } from './recordingPush';
import { createScriptedBilling } from './scriptedBilling';
import { START_TIME } from './snapshots';

const createTestDevice = phone => ({
  storage: {
    getItem: async key => phone.storedItems.get(key) ?? null,
    setItem: async (key, value) => {
      phone.storedItems.set(key, value);
    },
    removeItem: async key => {
      phone.storedItems.delete(key);
    },
  },
  notifier: {
    getPermission: async () => phone.permission,
    requestPermission: async () => phone.permission,
    openSettings: jest.fn(async () => {}),
    show: async notification => {
      phone.notifications.push(notification);
    },
    cancelAll: async () => {
      phone.notifications = [];
    },
  },
  widget: {
    publish: async timeline => {
      phone.widgetTimeline = timeline;
    },
    clear: async () => {
      phone.widgetTimeline = null;
    },
  },
  deepLinks: {
    getInitialUrl: async () => phone.initialUrl,
    subscribe: phone.links.subscribe,
  },
  WebPage: () => null,
  getTime: () => phone.time,
  getLocaleTags: () => phone.localeTags,
  onConnectivityChange: () => () => {},
  shareText: jest.fn(async () => {}),
  logError: jest.fn(),
});

/** A replaced process still has timers, which must no longer write. */
const bindToProcess = (device, isRunning) => ({
  ...device,
  storage: {
    getItem: key => device.storage.getItem(key),
    setItem: async (key, value) =>
      isRunning() && device.storage.setItem(key, value),
    removeItem: async key => isRunning() && device.storage.removeItem(key),
  },
  widget: {
    publish: async timeline => isRunning() && device.widget.publish(timeline),
    clear: async () => isRunning() && device.widget.clear(),
  },
});

/** A phone with a fresh install. Its storage and clock outlive each launch. */
export const createTestPhone = (scoresByRegion = {}) => {
  const phone = {
    time: START_TIME,
    localeTags: ['en-GB'],
    permission: 'granted',
    initialUrl: null,
    links: createEmitter(),
    storedItems: new Map(),
    notifications: [],
    pushCalls: [],
    widgetTimeline: null,
    feed: createFixedFeed(scoresByRegion),
    billing: createScriptedBilling(),

    /** Starts a new process, which has not read storage yet. */
    createRuntime: () => {
      const factories = {
        feed: { fixed: () => phone.feed },
        push: {
          recording: dependencies =>
            createRecordingPush(dependencies, phone.pushCalls),
        },
        billing: { scripted: () => phone.billing },
      };
      phone.feed.disconnectListeners();
      const runtime = createRuntime(
        selectServices(
          { feed: 'fixed', push: 'recording', billing: 'scripted' },
          factories,
          bindToProcess(phone.device, () => phone.runtime === runtime),
        ),
      );
      phone.runtime = runtime;
      return runtime;
    },
    advanceDays: dayCount => {
      phone.time += dayCount * DAY_MS;
      phone.feed.serverTime += dayCount * DAY_MS;
    },
    syncAfterDays: dayCount => {
      phone.advanceDays(dayCount);
      return phone.runtime.sync();
    },
    dispatch: action => {
      phone.runtime.store.dispatch(action);
      return phone.runtime.sync();
    },
    listAlertTexts: () =>
      phone.notifications
        .filter(({ id }) => id.startsWith('alert.'))
        .map(({ title, body }) => `${title}: ${body}`),
    getWidgetEntry: () =>
      phone.widgetTimeline.entries
        .filter(entry => entry.startsAt <= phone.time)
        .at(-1),
  };
  phone.device = createTestDevice(phone);
  return phone;
};

/** A phone that has been onboarded with `places` and is in the entitlement `state`. */
export const createOnboardedPhone = async ({
  scores,
  places = [{}],
  state = 'lifetime',
} = {}) => {
  const phone = createTestPhone(scores);
  phone.billing.state = state;
  const { store, load, sync } = phone.createRuntime();
  await load();
  const now = state === 'trialExpired' ? phone.time - 8 * DAY_MS : phone.time;
  const [firstDraft, ...otherDrafts] = places.map(buildPlaceDraft);
  store.dispatch(completeOnboarding({ draft: firstDraft, now }));
  otherDrafts.forEach(draft => store.dispatch(addPlace({ draft, now })));
  await sync();
  return phone;
};
