import { shallowEqual } from 'react-redux';
import {
  deliverAlerts,
  deliverStopNotice,
  updateAlertBaselines,
} from '../services/alertService';
import type { ServiceContext } from '../services/context.types';
import {
  cacheSources,
  refreshSnapshots,
  removeUnfollowedRegions,
} from '../services/feedService';
import { refreshPermission } from '../services/notificationService';
import { verifyEntitlement } from '../services/purchaseService';
import { deliverRecaps } from '../services/recapService';
import { createTopicUpdater } from '../services/topicService';
import { publishWidget } from '../services/widgetService';
import { selectEntitlement } from '../store/selectors';

type Steps = Record<string, (context: ServiceContext) => unknown>;

/** Runs `steps` concurrently. A failed step is logged and does not affect the others. */
export const runSteps = async (context: ServiceContext, steps: Steps) => {
  await Promise.all(
    Object.entries(steps).map(async ([name, step]) => {
      try {
        await step(context);
      } catch (error) {
        context.device.logError(name, error);
      }
    }),
  );
};

export const createSync = (context: ServiceContext) => {
  const updateTopics = createTopicUpdater(context);
  const readEntitlement = () => selectEntitlement(context.store.getState());

  /** Brings everything outside the store in line with it, without the network. Sends nothing. */
  const applyLocalState = () =>
    runSteps(context, {
      removeUnfollowedRegions,
      updateTopics,
      updateAlertBaselines,
      publishWidget,
    });

  /**
   * Only a locked app waits for the app store before it delivers. Android fires
   * no timer in the background, so the store's timeout may never elapse.
   */
  const syncWithServers = async (flushStorage: () => Promise<unknown>) => {
    const verification = runSteps(context, { verifyEntitlement });
    const pollAlerts = async () => {
      if (readEntitlement().isLocked) {
        await verification;
      }
      await updateTopics();
      await context.push.poll();
    };

    await runSteps(context, {
      refreshPermission,
      refreshSnapshots,
      pollAlerts,
    });
    const publishedEntitlement = readEntitlement();
    await runSteps(context, { deliverAlerts, deliverRecaps, applyLocalState });
    await runSteps(context, { flushStorage, cacheSources });

    await verification;
    if (!shallowEqual(publishedEntitlement, readEntitlement())) {
      await applyLocalState();
    }
    await runSteps(context, { deliverStopNotice });
    await flushStorage();
  };

  return { applyLocalState, syncWithServers };
};
