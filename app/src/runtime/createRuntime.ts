import type { Language } from '@tidemark/core';
import { shallowEqual } from 'react-redux';
import { createCachePersistence } from '../api/cachePersistence';
import { createQueries, createQueryClient } from '../api/queries';
import { pickLanguage } from '../domain/language';
import { createI18n } from '../i18n/createI18n';
import { createLocale } from '../i18n/locale';
import type { ServiceContext } from '../services/context.types';
import { recordPurchase } from '../services/purchaseService';
import { resetLocalData } from '../store/actions';
import { createStore, type AppStore } from '../store/createStore';
import type { RootState } from '../store/rootReducer';
import {
  selectEntitlement,
  selectNow,
  selectRegionIds,
} from '../store/selectors';
import { receivePushMessage } from '../store/slices/alertsSlice';
import { recordServerTime } from '../store/slices/clockSlice';
import { updateDeviceState } from '../store/slices/deviceSlice';
import { createSync, runSteps } from './createSync';
import type { Services } from './selectServices';

export type Runtime = ReturnType<typeof createRuntime>;

const watchStore = (
  store: AppStore,
  select: (state: RootState) => unknown,
  onChange: () => unknown,
) => {
  let selected = select(store.getState());
  store.subscribe(() => {
    const previous = selected;
    selected = select(store.getState());
    if (!shallowEqual(previous, selected)) {
      onChange();
    }
  });
};

/** What the widget, topics and alert baselines depend on, besides the language. */
const selectPublishedState = (state: RootState) => ({
  ...selectEntitlement(state),
  places: state.places.items,
  widgetId: state.places.widgetId,
});

/** Everything the screens and the background task share. It renders nothing. */
export const createRuntime = (services: Services) => {
  const { billing, device, feed, push } = services;
  const { store, readStoredState, startPersistence } = createStore(device);
  const queryClient = createQueryClient();
  const { restoreCache, clearCache, flushCache } = createCachePersistence(
    queryClient,
    device,
  );
  let deviceLanguage = pickLanguage(device.getLocaleTags());
  const i18n = createI18n();

  const getLanguage = () =>
    store.getState().settings.language ?? deviceLanguage;
  const applyLanguage = () => i18n.changeLanguage(getLanguage());
  const updateClock = () =>
    store.dispatch(updateDeviceState({ time: device.getTime() }));
  const getNow = () => selectNow(store.getState(), device.getTime());
  const queries = createQueries(feed, getNow);
  const context: ServiceContext = {
    ...services,
    store,
    queryClient,
    queries,
    getNow,
    getLocale: () => createLocale(i18n, i18n.language as Language),
    getCachedSnapshots: regionId =>
      queryClient.getQueryData(queries.snapshots(regionId).queryKey)?.value,
  };
  const { applyLocalState, syncWithServers } = createSync(context);

  // In a later task, so that the tap behind the change is drawn first.
  const scheduleLocalState = () => setTimeout(applyLocalState, 0);

  const start = async () => {
    await readStoredState().catch(readStoredState);
    const [flushState] = await Promise.all([
      startPersistence(),
      // All that Home needs. The other caches can be ten times as large.
      restoreCache(['snapshots', 'sources']),
    ]);
    updateClock();

    feed.onServerTime(serverTime =>
      store.dispatch(
        recordServerTime({ serverTime, deviceTime: device.getTime() }),
      ),
    );
    push.onMessage(message => store.dispatch(receivePushMessage(message)));
    billing.onPurchase(purchase => recordPurchase(context, purchase));
    watchStore(store, getLanguage, () =>
      applyLanguage().then(scheduleLocalState),
    );
    watchStore(store, selectPublishedState, scheduleLocalState);
    watchStore(store, selectRegionIds, sync);
    return { flushState };
  };

  let startup: ReturnType<typeof start> | undefined;
  let isLoaded = false;

  /** Reads storage once. After a rejection nothing has been written, and it can be called again. */
  const load = async () => {
    // The screen that reports a failed read needs its language too.
    startup ??= start()
      .finally(applyLanguage)
      .catch(error => {
        startup = undefined;
        throw error;
      });
    const persistence = await startup;
    isLoaded = true;
    return persistence;
  };

  /** Called on launch, resume, pull to refresh and in the background. Never rejects. */
  const sync = async (): Promise<void> => {
    try {
      const { flushState } = await load();
      // Android keeps the process when the phone's language changes.
      deviceLanguage = pickLanguage(device.getLocaleTags());
      updateClock();
      await Promise.all([applyLanguage(), restoreCache()]);
      await syncWithServers(() => Promise.all([flushState(), flushCache()]));
    } catch (error) {
      device.logError('sync', error);
    }
  };

  const deleteLocalData = async () => {
    await clearCache();
    store.dispatch(resetLocalData());
    const { flushState } = await load();
    await runSteps(context, {
      flushState,
      flushCache,
      applyLocalState,
      cancelNotifications: () => device.notifier.cancelAll(),
    });
  };

  // Overlaps the read with the native root view's creation. The next call to `load` retries a failure.
  load().catch(error => device.logError('load', error));

  return {
    ...context,
    store,
    i18n,
    isLoaded: () => isLoaded,
    load,
    sync,
    updateClock,
    deleteLocalData,
  };
};
